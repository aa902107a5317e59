import type { Schemas } from '../../api/types';
import type { FileAccess, LocalFile } from '../../platform/files';
import { AppError, hasErrorCode } from '../../services/errors';
import {
  TransferQueue,
  type TransferDependencies,
  type TransferRun,
} from '../transfers/TransferQueue';
import { sendChunks, type ChunkRequest } from './sendChunks';

const SOURCE_FILE_NAME = 'source';

interface UploadDependencies extends TransferDependencies {
  files: FileAccess;
  /** Called when an upload ends. Its record is kept until the lists show the new status. */
  onContentChange(): Promise<void>;
}

/** Sends a private copy of each picked file, and deletes the copy once the server has verified it. */
export class UploadManager extends TransferQueue<UploadDependencies> {
  constructor(dependencies: UploadDependencies) {
    super('uploads', dependencies);
  }

  override async restoreTransfers(): Promise<void> {
    await super.restoreTransfers();
    for (const { id, status } of this.records.getState()) {
      if (status === 'paused' || status === 'failed') {
        this.deleteIfOrphaned(id);
      }
    }
  }

  async startUpload(content: Schemas['ContentSummary'], file: LocalFile): Promise<void> {
    const path = this.getFilePath(content.id, SOURCE_FILE_NAME);
    await this.dependencies.mediaFiles.importFile(path, file);
    this.enqueueTransfer(content);
  }

  protected async transferFile(id: string, run: TransferRun): Promise<void> {
    try {
      await this.sendFile(id, run);
    } catch (error) {
      // Content that was deleted elsewhere has no row from which to cancel its upload.
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
    await this.dependencies.onContentChange();
    await this.deleteLocalData(id);
  }

  private async deleteIfOrphaned(id: string): Promise<void> {
    try {
      await this.dependencies.api.get('/content/{id}', { path: { id } });
    } catch (error) {
      // After any other error, the next launch checks again.
      if (hasErrorCode(error, 'not_found')) {
        await this.deleteTransfer(id);
      }
    }
  }

  private async sendFile(id: string, run: TransferRun): Promise<void> {
    const { api } = this.dependencies;
    const options = { path: { id }, signal: run.signal };
    const state = await api.get('/content/{id}', options);
    await sendChunks(state, request => this.sendChunk(id, request, run.signal), run.reportProgress);
    const { failureCode } = await api.post('/content/{id}/complete', options);
    if (failureCode) {
      throw new AppError(failureCode, `The server refused the file: id=${id}`);
    }
  }

  private async sendChunk(
    id: string,
    { index, range, slotIndex, onProgress }: ChunkRequest,
    signal: AbortSignal,
  ) {
    const { api, files, mediaFiles } = this.dependencies;
    const chunk = await mediaFiles.sliceFile(
      this.getFilePath(id, SOURCE_FILE_NAME),
      range,
      slotIndex,
    );
    const body = new FormData();
    await files.appendToForm(body, 'chunk', chunk);
    return api.put('/content/{id}/chunks/{index}', {
      path: { id, index },
      body,
      signal,
      onUploadProgress: onProgress,
    });
  }
}
