import { useImperativeHandle } from 'react';
import type { MediaFiles } from '../platform/mediaFiles';
import type { MediaPlayerProps } from '../platform/mediaPlayer';

/** Files that have a size but no bytes, except for text. */
export function createFakeMediaFiles() {
  const filesByPath = new Map<string, { sizeBytes: number; text?: string }>();
  const mediaFiles: MediaFiles = {
    importFile: jest.fn(async (path, file) => {
      filesByPath.set(path, file);
    }),
    sliceFile: jest.fn(async (path, { start, end }) => ({
      uri: `file://${path}`,
      name: 'slice',
      mimeType: 'application/octet-stream',
      sizeBytes: end - start,
    })),
    appendRange: jest.fn(async (path, _source, { start, end }) => {
      filesByPath.set(path, { sizeBytes: (await mediaFiles.getFileSize(path)) + end - start });
      return true;
    }),
    writeText: async (path, text) => {
      filesByPath.set(path, { sizeBytes: text.length, text });
    },
    readText: async path => filesByPath.get(path)?.text ?? '',
    getFileSize: async path => filesByPath.get(path)?.sizeBytes ?? 0,
    getFileUri: async path => `file://${path}`,
    deleteDirectory: async directory => {
      const paths = [...filesByPath.keys()].filter(path => path.startsWith(`${directory}/`));
      paths.forEach(path => filesByPath.delete(path));
    },
    getFreeBytes: jest.fn(async () => 8 * 1024 ** 3),
  };
  return { ...jest.mocked(mediaFiles), filesByPath };
}

/** A player that draws nothing. Its `handle` records the commands that it receives. */
export function createFakeMediaPlayer() {
  const handle = {
    startPlayback: jest.fn(),
    pausePlayback: jest.fn(),
    seekTo: jest.fn(),
    enterFullScreen: jest.fn(),
  };
  function FakeMediaPlayer({ ref }: MediaPlayerProps) {
    useImperativeHandle(ref, () => handle);
    return null;
  }
  return Object.assign(jest.fn(FakeMediaPlayer), { handle });
}
