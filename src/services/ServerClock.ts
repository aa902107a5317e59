import type { BootClock } from '../platform/bootClock';
import type { KeyValueStorage } from '../platform/storage';

const STORAGE_KEY = 'server-clock/v1';

/** Simultaneous readings of three clocks, in milliseconds. */
interface Anchor {
  serverMs: number;
  bootMs: number;
  wallMs: number;
}

/** Estimates the server's time from the boot clock, so the phone's wall clock cannot affect it. */
export class ServerClock {
  private anchor: Anchor;

  constructor(
    private readonly bootClock: BootClock,
    private readonly storage: KeyValueStorage,
  ) {
    this.anchor = this.createAnchor(Date.now());
  }

  getNow = (): number => this.anchor.serverMs + this.bootClock.getElapsedMs() - this.anchor.bootMs;

  setServerTime(serverTime: string): void {
    this.anchor = this.createAnchor(Date.parse(serverTime));
    // The stored anchor only serves an offline launch, and the next response writes it again.
    this.storage.setItem(STORAGE_KEY, JSON.stringify(this.anchor)).catch(() => {});
  }

  async restoreAnchor(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    if (!json) {
      return;
    }
    const stored: Anchor = JSON.parse(json);
    // After a reboot, only the wall clock can measure the time that has passed.
    const hasRebooted = this.bootClock.getElapsedMs() < stored.bootMs;
    this.anchor = hasRebooted
      ? this.createAnchor(stored.serverMs + Math.max(0, Date.now() - stored.wallMs))
      : stored;
  }

  private createAnchor(serverMs: number): Anchor {
    return { serverMs, bootMs: this.bootClock.getElapsedMs(), wallMs: Date.now() };
  }
}
