import type { Schemas } from '../../api/types';
import { AppError } from '../../services/errors';
import type { SocketClient } from '../../services/socketClient';
import { calculateRetryDelay } from '../../utils/backoff';
import { Store } from '../../utils/Store';

export const HEARTBEAT_INTERVAL_MS = 15_000;

export type ClassPhase =
  'connecting' | 'waiting' | 'joined' | 'reconnecting' | 'ended' | 'removed' | 'unavailable';

export interface PresenceState {
  phase: ClassPhase;
  /** Defined while the phase is `joined` or `reconnecting`. */
  room?: Schemas['RoomState'];
}

const PHASES_BY_ERROR_CODE: Record<string, ClassPhase> = {
  class_not_started: 'waiting',
  class_ended: 'ended',
  removed_from_class: 'removed',
  not_found: 'unavailable',
};

/** Keeps this phone in a class. `class:join` is also the heartbeat, and each reply has the room. */
export class ClassPresence {
  readonly state = new Store<PresenceState>({ phase: 'connecting' });
  iceServers: Schemas['IceServer'][] = [];
  private isActive = false;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly socket: SocketClient,
    private readonly liveClassId: string,
  ) {}

  /** Returns the function that leaves. */
  joinClass(): () => void {
    const { socket, liveClassId } = this;
    const unsubscribers = [
      socket.isConnected.subscribe(() => this.sendHeartbeat()),
      socket.subscribe('class:room', room => this.updateRoom(room)),
      socket.subscribe('class:changed', event => {
        if (event.liveClassId === liveClassId) {
          this.sendHeartbeat();
        }
      }),
    ];
    this.isActive = true;
    this.sendHeartbeat();

    return () => {
      this.isActive = false;
      clearTimeout(this.timer);
      unsubscribers.forEach(unsubscribe => unsubscribe());
      // If this event is lost, the server closes the interval when the heartbeats stop.
      socket.sendEvent('class:leave', { liveClassId }).catch(() => {});
    };
  }

  updateRoom(room: Schemas['RoomState']): void {
    const state = this.state.getState();
    if (state.room?.liveClassId === room.liveClassId) {
      this.state.setState({ ...state, room: this.selectNewerRoom(room) });
    }
  }

  private selectNewerRoom(room: Schemas['RoomState']): Schemas['RoomState'] {
    const currentRoom = this.state.getState().room;
    return currentRoom && currentRoom.version > room.version ? currentRoom : room;
  }

  async sendHeartbeat(): Promise<void> {
    try {
      const result = await this.socket.sendEvent('class:join', { liveClassId: this.liveClassId });
      this.iceServers = result.iceServers;
      this.failureCount = 0;
      this.applyResult({ phase: 'joined', room: this.selectNewerRoom(result.room) });
    } catch (error) {
      const phase = error instanceof AppError ? PHASES_BY_ERROR_CODE[error.code] : undefined;
      if (phase) {
        this.applyResult({ phase });
      } else {
        const state = this.state.getState();
        this.applyResult(
          state.room ? { ...state, phase: 'reconnecting' } : state,
          calculateRetryDelay(this.failureCount++),
        );
      }
    }
  }

  private applyResult(state: PresenceState, heartbeatDelayMs = HEARTBEAT_INTERVAL_MS): void {
    if (!this.isActive) {
      return;
    }
    clearTimeout(this.timer);
    if (state.phase !== 'ended') {
      this.timer = setTimeout(() => this.sendHeartbeat(), heartbeatDelayMs);
    }
    this.state.setState(state);
  }
}
