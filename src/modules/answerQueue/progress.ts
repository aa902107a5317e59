/** The phone's record of one attempt, and the pure functions that change it. */
import type { Schemas } from '../../api/types';
import { listBackgroundEvents, type PendingEvent } from './proctorEvents';

/** `rejected` answers reached the server too late. They are sent again after a readmit. */
export type DeliveryStatus = 'pending' | 'saved' | 'rejected';

export interface LocalAnswer {
  questionId: string;
  values: string[];
  markedForReview: boolean;
  sequence: number;
  delivery: DeliveryStatus;
}

export type AnswerChange = Partial<Pick<LocalAnswer, 'values' | 'markedForReview'>>;

/** The part of an attempt that never changes. */
export interface Paper extends Pick<
  Schemas['AttemptResponse'],
  'id' | 'exam' | 'startedAt' | 'questions'
> {
  /** From the deadline to the automatic submit. A stored paper without it has no delay. */
  submitDelayMs?: number;
}

export interface Progress extends Pick<
  Schemas['SaveResult'],
  'status' | 'deadline' | 'readmitCount' | 'backgroundCount'
> {
  answers: Record<string, LocalAnswer>;
  events: PendingEvent[];
  /** Has an entry for each question that the student has seen. */
  timeSpentMs: Record<string, number>;
  questionIndex: number;
  lastSequence: number;
  isSubmitRequested: boolean;
}

export function listAnswers(progress: Progress, delivery: DeliveryStatus): LocalAnswer[] {
  return Object.values(progress.answers).filter(answer => answer.delivery === delivery);
}

function replaceAnswers(progress: Progress, answers: LocalAnswer[]): Progress {
  const entries = answers.map(answer => [answer.questionId, answer]);
  return { ...progress, answers: { ...progress.answers, ...Object.fromEntries(entries) } };
}

export function recordAnswer(
  progress: Progress,
  questionId: string,
  change: AnswerChange,
  sequence: number,
): Progress {
  const previous = progress.answers[questionId] ?? { values: [], markedForReview: false };
  return replaceAnswers({ ...progress, lastSequence: sequence }, [
    { ...previous, ...change, questionId, sequence, delivery: 'pending' },
  ]);
}

export function addTimeSpent(progress: Progress, questionId: string, durationMs: number): Progress {
  const totalMs = (progress.timeSpentMs[questionId] ?? 0) + Math.max(0, Math.round(durationMs));
  return { ...progress, timeSpentMs: { ...progress.timeSpentMs, [questionId]: totalMs } };
}

export function applyServerState(progress: Progress, state: Schemas['AttemptState']): Progress {
  const { status, deadline, readmitCount } = state;
  // The server's count may already include a pending event whose acknowledgement was lost.
  const { backgroundCount } = listBackgroundEvents(progress).length > 0 ? progress : state;
  const updated = { ...progress, status, deadline, readmitCount, backgroundCount };
  if (readmitCount === progress.readmitCount) {
    return updated;
  }
  return replaceAnswers(
    { ...updated, isSubmitRequested: false },
    listAnswers(progress, 'rejected').map(answer => ({ ...answer, delivery: 'pending' })),
  );
}

export function applyAcknowledgement(
  progress: Progress,
  sentAnswers: LocalAnswer[],
  result: Schemas['SaveResult'],
): Progress {
  const acknowledged = sentAnswers
    // An answer that changed while its request was in flight stays pending.
    .filter(sent => progress.answers[sent.questionId]?.sequence === sent.sequence)
    .map((sent): LocalAnswer => ({
      ...sent,
      delivery: result.rejectedSequences.includes(sent.sequence) ? 'rejected' : 'saved',
    }));
  return applyServerState(replaceAnswers(progress, acknowledged), result);
}

export function createProgress({
  status,
  deadline,
  readmitCount,
}: Schemas['AttemptResponse']): Progress {
  return {
    status,
    deadline,
    readmitCount,
    backgroundCount: 0,
    answers: {},
    events: [],
    timeSpentMs: {},
    questionIndex: 0,
    lastSequence: 0,
    isSubmitRequested: false,
  };
}

/** Adds the server's answers, which another phone may have saved. The higher sequence wins. */
export function mergeServerAttempt(
  progress: Progress,
  attempt: Schemas['AttemptResponse'],
): Progress {
  const newerAnswers: LocalAnswer[] = [];
  const timeSpentMs = { ...progress.timeSpentMs };
  for (const [questionId, details] of Object.entries(attempt.answerDetails)) {
    const { sequence, markedForReview } = details;
    timeSpentMs[questionId] = Math.max(timeSpentMs[questionId] ?? 0, details.timeSpentMs);
    if (sequence > (progress.answers[questionId]?.sequence ?? -1)) {
      const values = attempt.answers[questionId] ?? [];
      newerAnswers.push({ questionId, values, markedForReview, sequence, delivery: 'saved' });
    }
  }
  const lastSequence = Math.max(progress.lastSequence, attempt.lastSequence);
  return applyServerState(
    replaceAnswers({ ...progress, timeSpentMs, lastSequence }, newerAnswers),
    attempt,
  );
}
