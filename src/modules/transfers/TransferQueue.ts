import type { Schemas } from '../../api/types';
import type { MediaFiles } from '../../platform/mediaFiles';
import type { KeyValueStorage } from '../../platform/storage';
import type { ApiClient } from '../../services/apiClient';
import { ApiError, AppError, ConnectionError } from '../../services/errors';
import { PersistedRecords } from '../../utils/PersistedRecords';
import { RetryLoop } from '../../utils/RetryLoop';

export interface Transfer {
  /** The content's id. */
  id: string;
  content: Schemas['ContentSummary'];
  /** An `interrupted` transfer is retried automatically. `paused` and `failed` wait for the user. */
  status: 'queued' | 'active' | 'interrupted' | 'paused' | 'failed' | 'complete';
  transferredBytes: number;
  bytesPerSecond?: number;
  errorCode?: string;
}

export interface TransferDependencies {
  api: ApiClient;
  mediaFiles: MediaFiles;
  storage: KeyValueStorage;
  memberId: string;
}

export interface TransferRun {
  signal: AbortSignal;
  reportProgress(transferredBytes: number): void;
}

const MIN_RATE_SAMPLE_MS = 1000;
// A 401 ends the session, and the transfer continues after the next sign-in.
const RETRIED_STATUSES = [401, 503];

function isInterruption(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof ApiError && RETRIED_STATUSES.includes(error.status))
  );
}

/** Runs one member's transfers one at a time, whatever screen is open, and across launches. */
export abstract class TransferQueue<Dependencies extends TransferDependencies> {
  readonly records: PersistedRecords<Transfer>;
  private readonly directory: string;
  private activeRun?: { id: string; controller: AbortController; completion: Promise<void> };
  private readonly loop = new RetryLoop(
    () => this.findNextTransfer() !== undefined,
    () => this.runNextTransfer(),
  );

  constructor(
    name: string,
    protected readonly dependencies: Dependencies,
  ) {
    // "v1" is the format version of both the records and the files.
    this.directory = `members/${dependencies.memberId}/${name}/v1`;
    this.records = new PersistedRecords(dependencies.storage, this.directory);
  }

  /** Continues the transfer from what the destination already holds. */
  protected abstract transferFile(id: string, run: TransferRun): Promise<void>;

  async restoreTransfers(): Promise<void> {
    await this.records.restoreRecords();
    for (const { id } of this.records.getState().filter(({ status }) => status === 'active')) {
      this.records.updateRecord(id, { status: 'interrupted' });
    }
    this.loop.run();
  }

  pauseTransfer(id: string): void {
    this.records.updateRecord(id, { status: 'paused' });
    this.abortRun(id);
  }

  resumeTransfer(id: string): void {
    this.records.updateRecord(id, { status: 'queued', errorCode: undefined });
    this.loop.run();
  }

  async deleteTransfer(id: string): Promise<void> {
    this.records.updateRecord(id, { status: 'paused' });
    await this.abortRun(id);
    await this.deleteLocalData(id);
  }

  async deleteAllTransfers(): Promise<void> {
    this.records.saveRecords([]);
    await this.abortRun(this.activeRun?.id);
    await this.dependencies.mediaFiles.deleteDirectory(this.directory);
  }

  stopTransfers(): void {
    this.loop.stop();
    this.activeRun?.controller.abort();
  }

  protected enqueueTransfer(content: Schemas['ContentSummary']): void {
    this.records.addRecord({ id: content.id, content, status: 'queued', transferredBytes: 0 });
    this.loop.run();
  }

  protected getFilePath(id: string, fileName: string): string {
    return `${this.directory}/${id}/${fileName}`;
  }

  protected async deleteLocalData(id: string): Promise<void> {
    await this.dependencies.mediaFiles.deleteDirectory(`${this.directory}/${id}`);
    this.records.deleteRecord(id);
  }

  private findNextTransfer(): Transfer | undefined {
    const transfers = this.records.getState();
    return (
      transfers.find(({ status }) => status === 'queued') ??
      transfers.find(({ status }) => status === 'interrupted')
    );
  }

  /** Resolves once the run of transfer `id`, if there is one, has stopped writing. */
  private async abortRun(id: string | undefined): Promise<void> {
    if (this.activeRun && this.activeRun.id === id) {
      this.activeRun.controller.abort();
      await Promise.allSettled([this.activeRun.completion]);
    }
  }

  private async runNextTransfer(): Promise<void> {
    const id = this.findNextTransfer()?.id;
    if (id) {
      const controller = new AbortController();
      this.activeRun = { id, controller, completion: this.runTransfer(id, controller.signal) };
      await this.activeRun.completion;
    }
  }

  /** Rejects only on an interruption, which makes the loop retry with backoff. */
  private async runTransfer(id: string, signal: AbortSignal): Promise<void> {
    try {
      await this.transferFile(id, { signal, reportProgress: this.createReporter(id, signal) });
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (isInterruption(error)) {
        this.records.updateRecord(id, { status: 'interrupted' });
        throw error;
      }
      const errorCode = error instanceof AppError ? error.code : 'file_access_failed';
      this.records.updateRecord(id, { status: 'failed', errorCode });
    }
  }

  private createReporter(id: string, signal: AbortSignal): TransferRun['reportProgress'] {
    let firstSample: { timeMs: number; transferredBytes: number } | undefined;
    return transferredBytes => {
      firstSample ??= { timeMs: Date.now(), transferredBytes };
      const elapsedMs = Date.now() - firstSample.timeMs;
      const bytesPerSecond =
        elapsedMs >= MIN_RATE_SAMPLE_MS
          ? ((transferredBytes - firstSample.transferredBytes) * 1000) / elapsedMs
          : undefined;
      if (!signal.aborted) {
        this.records.updateRecord(id, { status: 'active', transferredBytes, bytesPerSecond });
      }
    };
  }
}
