import type { Schemas } from '../../api/types';
import type { KeyValueStorage } from '../../platform/storage';
import type { ApiClient } from '../../services/apiClient';
import { hasErrorCode } from '../../services/errors';
import type { ServerClock } from '../../services/ServerClock';
import { PersistedRecords } from '../../utils/PersistedRecords';
import { RetryLoop } from '../../utils/RetryLoop';

type View = Schemas['ContentViewResponse'];

interface LocalView extends View {
  /** The content's id. */
  id: string;
  isSent: boolean;
}

interface Dependencies {
  api: ApiClient;
  clock: ServerClock;
  storage: KeyValueStorage;
  memberId: string;
  onContentChange(): unknown;
}

const MAX_VIEW_COUNT = 300;

/** Playback positions. They are stored on the phone first, so resuming works offline. */
export class ViewHistory {
  readonly records: PersistedRecords<LocalView>;
  private readonly loop = new RetryLoop(
    () => this.listUnsentViews().length > 0,
    () => this.sendUnsentViews(),
  );

  constructor(private readonly dependencies: Dependencies) {
    const storageKey = `members/${dependencies.memberId}/content-views/v1`;
    this.records = new PersistedRecords(dependencies.storage, storageKey);
  }

  async restoreViews(): Promise<void> {
    await this.records.restoreRecords();
    this.records.setState(this.records.getState().slice(-MAX_VIEW_COUNT));
    this.sendViews();
  }

  /** The later of the positions on this phone and on the server. */
  getPosition({ id, view: serverView }: Schemas['ContentSummary']): number {
    const localView = this.records.findRecord(id);
    const getTime = (view?: View | null) => (view ? Date.parse(view.viewedAt) : 0);
    const latestView = getTime(serverView) > getTime(localView) ? serverView : localView;
    return latestView?.positionSeconds ?? 0;
  }

  savePosition(id: string, positionSeconds: number): void {
    const viewedAt = new Date(this.dependencies.clock.getNow()).toISOString();
    this.records.addRecord({ id, positionSeconds, viewedAt, isSent: false });
  }

  sendViews(): void {
    this.loop.run();
  }

  stopSending(): void {
    this.loop.stop();
  }

  private listUnsentViews(): LocalView[] {
    return this.records.getState().filter(view => !view.isSent);
  }

  private async sendUnsentViews(): Promise<void> {
    for (const view of this.listUnsentViews()) {
      await this.sendView(view);
      // A position saved during the request is a new record, which is still unsent.
      if (this.records.findRecord(view.id) === view) {
        this.records.updateRecord(view.id, { isSent: true });
      }
    }
    this.dependencies.onContentChange();
  }

  private async sendView({ id, positionSeconds, viewedAt }: LocalView): Promise<void> {
    const body = { positionSeconds, viewedAt };
    try {
      await this.dependencies.api.put('/content/{id}/view', { path: { id }, body });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
  }
}
