import type { Schemas } from '../../api/types';
import type { LocalFile } from '../../platform/files';
import { hasErrorCode } from '../../services/errors';
import type { ServerClock } from '../../services/ServerClock';
import { generateId } from '../../utils/ids';
import { Store } from '../../utils/Store';
import type { AttemptStorage } from './AttemptStorage';
import type { AttemptTransport } from './attemptTransport';
import { calculatePhase, type AttemptPhase } from './phase';
import {
  addTimeSpent,
  applyAcknowledgement,
  applyServerState,
  listAnswers,
  mergeServerAttempt,
  recordAnswer,
  type AnswerChange,
  type Paper,
  type Progress,
} from './progress';
import {
  listBackgroundEvents,
  recordEventFailure,
  removeEvent,
  type PendingEvent,
} from './proctorEvents';
import { RetryLoop } from '../../utils/RetryLoop';

export interface AttemptDependencies {
  clock: ServerClock;
  storage: AttemptStorage;
  transport: AttemptTransport;
}

export interface AttemptState {
  progress: Progress;
  /** The error of the last request, until one succeeds. */
  sendError?: unknown;
  /** True when the last write to the phone's storage failed. */
  hasStorageError?: boolean;
}

/**
 * One attempt on this phone. A change is written to storage, then sent, and stays pending until
 * the server acknowledges it.
 */
export class AttemptSession {
  readonly id: string;
  readonly store: Store<AttemptState>;
  private readonly sendLoop = new RetryLoop(
    () => this.selectRequest() !== undefined,
    () => this.sendNextRequest(),
  );
  /** True when the server may have changed the status or deadline without this phone knowing. */
  private isStale = false;
  private isPaperStored = false;
  private submitDelayMs: number;
  private lastWrite: Promise<void> = Promise.resolve();
  private deadlineTimer?: ReturnType<typeof setTimeout>;
  private viewStartedAt?: number;

  constructor(
    readonly paper: Paper,
    progress: Progress,
    private readonly dependencies: AttemptDependencies,
  ) {
    this.id = paper.id;
    this.store = new Store<AttemptState>({ progress });
    this.submitDelayMs = paper.submitDelayMs ?? 0;
  }

  get progress(): Progress {
    return this.store.getState().progress;
  }

  get phase(): AttemptPhase {
    return calculatePhase(this.progress, this.remainingMs);
  }

  private get remainingMs(): number {
    return Date.parse(this.progress.deadline) - this.dependencies.clock.getNow();
  }

  /** The delay keeps phones that share a deadline from submitting at once. Answers never wait. */
  private get msUntilSubmit(): number {
    return this.progress.isSubmitRequested ? 0 : this.remainingMs + this.submitDelayMs;
  }

  private get isSubmitDue(): boolean {
    return this.phase === 'submitting' && this.msUntilSubmit <= 0;
  }

  changeAnswer(questionId: string, change: AnswerChange): void {
    if (this.phase === 'answering') {
      this.commitProgress(
        recordAnswer(this.collectViewTime(), questionId, change, this.getNextSequence()),
      );
    }
  }

  /** Shows the question at `questionIndex` and starts timing it. */
  openQuestion(questionIndex: number): void {
    const question = this.paper.questions[questionIndex];
    if (!question) {
      throw new RangeError(`No such question: questionIndex=${questionIndex}`);
    }
    const progress = { ...this.collectViewTime(), questionIndex };
    this.viewStartedAt = this.dependencies.clock.getNow();
    this.commitProgress(addTimeSpent(progress, question.id, 0));
  }

  /** Stops timing the current question, for when the player is not on screen. */
  closeQuestion(): void {
    this.commitProgress(this.collectViewTime());
    this.viewStartedAt = undefined;
  }

  reportEvent(type: Schemas['ProctorEventType'], photo?: LocalFile): void {
    const sequence = this.getNextSequence();
    const at = new Date(this.dependencies.clock.getNow()).toISOString();
    const event = { id: generateId(), type, at, sequence, photo, failureCount: 0 };
    this.commitProgress({
      ...this.progress,
      lastSequence: sequence,
      events: [...this.progress.events, event],
    });
  }

  requestSubmit(): void {
    this.commitProgress({ ...this.collectViewTime(), isSubmitRequested: true });
  }

  /** Sends a delayed automatic submit now, because its timer would not fire in the background. */
  flushDelayedSubmit(): void {
    if (this.phase === 'submitting') {
      this.submitDelayMs = 0;
      this.commitProgress(this.collectViewTime());
    }
  }

  /** Fetches the server's state and time, and sends whatever is pending. */
  synchronizeState(): void {
    this.isStale = true;
    this.commitProgress(this.collectViewTime());
  }

  /** Resolves once the result is on the phone's storage. */
  mergeAttempt(attempt: Schemas['AttemptResponse']): Promise<void> {
    this.dependencies.clock.setServerTime(attempt.serverTime);
    this.commitProgress(mergeServerAttempt(this.progress, attempt));
    return this.lastWrite;
  }

  stopSending(): void {
    this.sendLoop.stop();
    clearTimeout(this.deadlineTimer);
  }

  /** True when the attempt is graded and the server holds every answer and event. */
  isSettled(): boolean {
    const answers = Object.values(this.progress.answers);
    return (
      this.phase === 'graded' &&
      this.progress.events.length === 0 &&
      answers.every(answer => answer.delivery === 'saved')
    );
  }

  /** Milliseconds since the start, so that sequences also order changes made on two phones. */
  private getNextSequence(): number {
    const elapsedMs = this.dependencies.clock.getNow() - Date.parse(this.paper.startedAt);
    return Math.max(this.progress.lastSequence + 1, Math.round(elapsedMs));
  }

  /** Returns the progress with the time on the current question added, and restarts that timer. */
  private collectViewTime(): Progress {
    const question = this.paper.questions[this.progress.questionIndex];
    if (this.viewStartedAt === undefined || !question) {
      return this.progress;
    }
    const now = this.dependencies.clock.getNow();
    const durationMs = Math.min(now, Date.parse(this.progress.deadline)) - this.viewStartedAt;
    this.viewStartedAt = now;
    return addTimeSpent(this.progress, question.id, durationMs);
  }

  private updateState(change: Partial<AttemptState>): void {
    this.store.setState({ ...this.store.getState(), ...change });
  }

  private commitProgress(progress: Progress): void {
    // After a new sign-in, another AttemptSession owns this attempt's storage.
    if (this.sendLoop.isStopped) {
      return;
    }
    this.updateState({ progress });
    // A full disk must not stop answers from reaching the server.
    this.lastWrite = this.writeToStorage().then(
      () => this.updateState({ hasStorageError: false }),
      () => this.updateState({ hasStorageError: true }),
    );
    this.scheduleDeadlineTimer();
    this.sendLoop.run();
  }

  /** The timer fires at the deadline, and again when the automatic submit is due. */
  private scheduleDeadlineTimer(): void {
    clearTimeout(this.deadlineTimer);
    const delayMs = this.remainingMs > 0 ? this.remainingMs : this.msUntilSubmit;
    if (this.phase === 'answering' || (this.phase === 'submitting' && !this.isSubmitDue)) {
      this.deadlineTimer = setTimeout(() => this.commitProgress(this.collectViewTime()), delayMs);
    }
  }

  private async writeToStorage(): Promise<void> {
    const { storage } = this.dependencies;
    if (this.isSettled()) {
      this.isPaperStored = false;
      await storage.deleteAttempt(this.id);
      return;
    }
    await Promise.all([
      this.isPaperStored || storage.writePaper(this.paper),
      storage.writeProgress(this.id, this.progress),
    ]);
    this.isPaperStored = !this.isSettled();
  }

  /** Answers go before proctor events, except for the events that stop the clock by locking. */
  private selectRequest(): (() => Promise<void>) | undefined {
    const [event] = this.progress.events;
    const [backgroundEvent] = listBackgroundEvents(this.progress);
    if (this.phase === 'locked' && backgroundEvent) {
      return () => this.sendEvent(backgroundEvent);
    }
    if (this.isStale || this.isSubmitDue || listAnswers(this.progress, 'pending').length > 0) {
      return () => this.sendAnswers();
    }
    return event && (() => this.sendEvent(event));
  }

  private async sendNextRequest(): Promise<void> {
    try {
      await this.selectRequest()?.();
      this.updateState({ sendError: undefined });
    } catch (error) {
      // A refused submit is repeated as it is, unless it carries answers: a save has priority.
      const hasPendingAnswers = listAnswers(this.progress, 'pending').length > 0;
      this.isStale ||= hasPendingAnswers || !hasErrorCode(error, 'server_busy');
      this.updateState({ sendError: error });
      // Answers must arrive within the grace period, so they skip a busy server's longer backoff.
      throw hasPendingAnswers ? new Error(`Answers were not saved: attemptId=${this.id}`) : error;
    }
  }

  private async sendAnswers(): Promise<void> {
    const { clock, transport } = this.dependencies;
    const { deadline, isSubmitRequested, timeSpentMs } = this.progress;
    const pendingAnswers = listAnswers(this.progress, 'pending');
    const answers = pendingAnswers.map(({ questionId, values, sequence, markedForReview }) => ({
      questionId,
      values,
      sequence,
      markedForReview,
      timeSpentMs: timeSpentMs[questionId],
    }));
    const shouldSubmit = this.isSubmitDue && !this.isStale;
    // A teacher may have added time, in which case the server ignores the automatic submit.
    const expiredDeadline = isSubmitRequested ? undefined : deadline;
    this.isStale = false;

    await this.lastWrite;
    const result = await (shouldSubmit
      ? transport.submitAttempt(this.id, { answers, timeSpentMs, expiredDeadline })
      : transport.saveAnswers(this.id, answers));
    clock.setServerTime(result.serverTime);
    this.commitProgress(applyAcknowledgement(this.progress, pendingAnswers, result));
  }

  private async sendEvent(event: PendingEvent): Promise<void> {
    await this.lastWrite;
    try {
      const state = await this.dependencies.transport.sendEvent(this.id, event);
      this.commitProgress(
        applyServerState(removeEvent(this.progress, event.id, state.backgroundCount), state),
      );
    } catch (error) {
      this.commitProgress(recordEventFailure(this.progress, event.id));
      throw error;
    }
  }
}
