import type { KeyValueStorage } from '../platform/storage';
import { Store } from './Store';

/** An observable list of records that is kept under one storage key. */
export class PersistedRecords<Item extends { id: string }> extends Store<Item[]> {
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageKey: string,
  ) {
    super([]);
  }

  async restoreRecords(): Promise<void> {
    this.setState(JSON.parse((await this.storage.getItem(this.storageKey)) ?? '[]'));
  }

  findRecord(id: string): Item | undefined {
    return this.getState().find(record => record.id === id);
  }

  /** Appends `record`, in place of any record with the same id. */
  addRecord(record: Item): void {
    this.saveRecords([...this.getState().filter(({ id }) => id !== record.id), record]);
  }

  updateRecord(id: string, changes: Partial<Item>): void {
    this.saveRecords(
      this.getState().map(record => (record.id === id ? { ...record, ...changes } : record)),
    );
  }

  deleteRecord(id: string): void {
    this.saveRecords(this.getState().filter(record => record.id !== id));
  }

  saveRecords(records: Item[]): void {
    this.setState(records);
    // Each write stores the whole list, so the next write supersedes a failed one.
    this.lastWrite = this.lastWrite
      .then(() => this.storage.setItem(this.storageKey, JSON.stringify(this.getState())))
      .catch(() => {});
  }
}
