import type { Schemas } from '../../api/types';
import { AppError, ConnectionError } from '../../services/errors';
import { MEBIBYTE } from '../../utils/fileSizes';
import {
  TransferQueue,
  type TransferDependencies,
  type TransferRun,
} from '../transfers/TransferQueue';

type Content = Schemas['ContentSummary'];

const RANGE_BYTES = 2 * MEBIBYTE;
// Downloads leave this much free, so that the phone can always store exam answers.
const RESERVED_BYTES = 100 * MEBIBYTE;

/** A text's body is stored as a file, which keeps the records small. */
function omitBody(content: Content & { body?: string | null }): Content {
  const summary = { ...content };
  delete summary.body;
  return summary;
}

/** Keeps content on the phone. A complete transfer stays in `records` until it is deleted. */
export class DownloadManager extends TransferQueue<TransferDependencies> {
  constructor(dependencies: TransferDependencies) {
    super('downloads', dependencies);
  }

  async startDownload(content: Content): Promise<void> {
    await this.validateFreeSpace(content.sizeBytes);
    this.enqueueTransfer(omitBody(content));
  }

  getFileUri(content: Content): Promise<string> {
    return this.dependencies.mediaFiles.getFileUri(this.getContentPath(content));
  }

  readBody(content: Content): Promise<string> {
    return this.dependencies.mediaFiles.readText(this.getContentPath(content));
  }

  /** Applies a teacher's edits to the download of `content`, if there is one. */
  async saveDetails(content: Schemas['ContentResponse']): Promise<void> {
    if (!this.records.findRecord(content.id)) {
      return;
    }
    if (content.body !== null) {
      await this.dependencies.mediaFiles.writeText(this.getContentPath(content), content.body);
    }
    this.records.updateRecord(content.id, { content: omitBody(content) });
  }

  protected async transferFile(id: string, { signal, reportProgress }: TransferRun) {
    const { api, mediaFiles } = this.dependencies;
    // A refused range gives no error body, so its cause, such as deactivation, surfaces here.
    const content = await api.get('/content/{id}', { path: { id }, signal });
    await this.saveDetails(content);
    const path = this.getContentPath(content);

    let start = await mediaFiles.getFileSize(path);
    while (start < content.sizeBytes) {
      await this.validateFreeSpace(content.sizeBytes - start);
      if (signal.aborted) {
        return;
      }
      reportProgress(start);
      const range = { start, end: Math.min(start + RANGE_BYTES, content.sizeBytes) };
      if (!(await mediaFiles.appendRange(path, api.getFileSource(content.url), range, signal))) {
        throw new ConnectionError('unreachable', 'get /content/{id}/file');
      }
      start = await mediaFiles.getFileSize(path);
    }
    this.records.updateRecord(id, { status: 'complete', transferredBytes: content.sizeBytes });
  }

  private getContentPath({ id, fileExtension }: Content): string {
    // iOS takes a local file's format from its extension.
    return this.getFilePath(id, `content.${fileExtension ?? 'txt'}`);
  }

  private async validateFreeSpace(requiredBytes: number): Promise<void> {
    const freeBytes = await this.dependencies.mediaFiles.getFreeBytes();
    if (freeBytes < requiredBytes + RESERVED_BYTES) {
      throw new AppError(
        'device_storage_full',
        `Insufficient storage: freeBytes=${freeBytes}, requiredBytes=${requiredBytes}`,
      );
    }
  }
}
