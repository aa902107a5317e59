import type { KeyValueStorage } from '../../platform/storage';
import type { Paper, Progress } from './progress';

const PROGRESS_SUFFIX = '/progress';

export interface StoredAttempt {
  paper: Paper;
  progress: Progress;
}

/**
 * One member's attempts in AsyncStorage. The paper has its own key, so an answer rewrites only the
 * small progress record. "v1" in the keys is the format version.
 */
export class AttemptStorage {
  private readonly keyPrefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.keyPrefix = `members/${memberId}/attempts/v1/`;
  }

  async readAttempts(): Promise<StoredAttempt[]> {
    const attemptIds = (await this.storage.getAllKeys())
      .filter(key => key.startsWith(this.keyPrefix) && key.endsWith(PROGRESS_SUFFIX))
      .map(key => key.slice(this.keyPrefix.length, -PROGRESS_SUFFIX.length));
    const attempts: StoredAttempt[] = [];
    for (const attemptId of attemptIds) {
      const paper = await this.storage.getItem(this.getPaperKey(attemptId));
      const progress = await this.storage.getItem(this.getProgressKey(attemptId));
      if (paper && progress) {
        attempts.push({ paper: JSON.parse(paper), progress: JSON.parse(progress) });
      }
    }
    return attempts;
  }

  writePaper(paper: Paper): Promise<void> {
    return this.enqueueWrite(() =>
      this.storage.setItem(this.getPaperKey(paper.id), JSON.stringify(paper)),
    );
  }

  writeProgress(attemptId: string, progress: Progress): Promise<void> {
    return this.enqueueWrite(() =>
      this.storage.setItem(this.getProgressKey(attemptId), JSON.stringify(progress)),
    );
  }

  deleteAttempt(attemptId: string): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.storage.removeItem(this.getProgressKey(attemptId));
      await this.storage.removeItem(this.getPaperKey(attemptId));
    });
  }

  /** Runs writes one at a time, so an older value cannot overwrite a newer one. */
  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }

  private getPaperKey(attemptId: string): string {
    return `${this.keyPrefix}${attemptId}/paper`;
  }

  private getProgressKey(attemptId: string): string {
    return `${this.keyPrefix}${attemptId}${PROGRESS_SUFFIX}`;
  }
}
