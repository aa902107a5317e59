import type { Schemas } from '../api/types';
import type { SecureStorage } from '../platform/storage';
import { Store } from '../utils/Store';
import type { ServerClock } from './ServerClock';

export type Session = Schemas['SessionResponse'];

export type SessionState =
  | { status: 'restoring' }
  /** `errorCode` is set when the server ended the session. */
  | { status: 'signedOut'; errorCode?: string }
  | { status: 'signedIn'; session: Session };

interface StoredSession {
  formatVersion: 1;
  session: Session;
}

/** Holds the session, and keeps it in the keychain so that the app can launch offline. */
export class SessionManager {
  readonly store = new Store<SessionState>({ status: 'restoring' });

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly clock: ServerClock,
  ) {}

  async restoreSession(): Promise<void> {
    // Android cannot decrypt the keychain after some system changes; signing in replaces it.
    const [secret] = await Promise.allSettled([
      this.secureStorage.readSecret(),
      this.clock.restoreAnchor(),
    ]);
    if (secret.status === 'fulfilled' && secret.value) {
      const { session }: StoredSession = JSON.parse(secret.value);
      this.store.setState({ status: 'signedIn', session });
    } else {
      this.store.setState({ status: 'signedOut' });
    }
  }

  async saveSession(session: Session): Promise<void> {
    this.clock.setServerTime(session.serverTime);
    this.store.setState({ status: 'signedIn', session });
    const stored: StoredSession = { formatVersion: 1, session };
    await this.secureStorage.writeSecret(JSON.stringify(stored));
  }

  async endSession(errorCode?: string): Promise<void> {
    this.store.setState({ status: 'signedOut', errorCode });
    await this.secureStorage.deleteSecret();
  }

  /** The current session, if it belongs to `memberId`. */
  findSession(memberId: string): Session | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' && state.session.member.id === memberId
      ? state.session
      : undefined;
  }
}
