import type { Schemas } from '../../api/types';
import { AttemptSession, type AttemptDependencies } from './AttemptSession';
import { createProgress, listAnswers } from './progress';

/** The attempts that one member has on this phone. They keep sending whatever screen is open. */
export class AnswerQueue {
  private readonly sessionsById = new Map<string, AttemptSession>();

  constructor(private readonly dependencies: AttemptDependencies) {}

  async restoreAttempts(): Promise<void> {
    for (const { paper, progress } of await this.dependencies.storage.readAttempts()) {
      this.sessionsById.set(paper.id, new AttemptSession(paper, progress, this.dependencies));
    }
    this.synchronizeAttempts();
  }

  async openAttempt(attempt: Schemas['AttemptResponse']): Promise<AttemptSession> {
    const { id, exam, startedAt, questions, submitDelayMs } = attempt;
    // A settled session is replaced, because the server withholds a graded attempt's questions.
    const session =
      this.listSessions().find(existing => existing.id === id && !existing.isSettled()) ??
      new AttemptSession(
        { id, exam, startedAt, questions, submitDelayMs },
        createProgress(attempt),
        this.dependencies,
      );
    this.sessionsById.set(id, session);
    await session.mergeAttempt(attempt);
    return session;
  }

  findSession(attemptId: string): AttemptSession | undefined {
    return this.sessionsById.get(attemptId);
  }

  listUnfinishedSessions(): AttemptSession[] {
    return this.listSessions().filter(session => session.phase !== 'graded');
  }

  countPendingAnswers(): number {
    return this.listSessions().flatMap(session => listAnswers(session.progress, 'pending')).length;
  }

  synchronizeAttempts(): void {
    this.listSessions()
      .filter(session => !session.isSettled())
      .forEach(session => session.synchronizeState());
  }

  flushDelayedSubmits(): void {
    this.listSessions().forEach(session => session.flushDelayedSubmit());
  }

  stopSending(): void {
    this.listSessions().forEach(session => session.stopSending());
  }

  private listSessions(): AttemptSession[] {
    return [...this.sessionsById.values()];
  }
}
