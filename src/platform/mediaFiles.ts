import type { LocalFile } from './files';

export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Byte offsets. `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** App-private files that are not backed up. Paths are relative, and directories are implicit. */
export interface MediaFiles {
  /** Keeps a picked file at `path`, where it outlives the picker's temporary access. */
  importFile(path: string, file: LocalFile): Promise<void>;
  /** The slice is valid until the same file is sliced again with the same `slotIndex`. */
  sliceFile(path: string, range: ByteRange, slotIndex: number): Promise<LocalFile>;
  /** Downloads `range` and appends it. Resolves to false, appending nothing, unless all arrived. */
  appendRange(
    path: string,
    source: FileSource,
    range: ByteRange,
    signal: AbortSignal,
  ): Promise<boolean>;
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  /** Resolves to 0 when the file does not exist. */
  getFileSize(path: string): Promise<number>;
  getFileUri(path: string): Promise<string>;
  deleteDirectory(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
