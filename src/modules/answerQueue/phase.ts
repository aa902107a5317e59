import { countBackgroundEvents, MAX_BACKGROUND_COUNT } from './proctorEvents';
import type { Progress } from './progress';

export type AttemptPhase = 'answering' | 'submitting' | 'locked' | 'graded';

/** The phone locks or freezes an attempt before the server's `status` confirms it. */
export function calculatePhase(progress: Progress, remainingMs: number): AttemptPhase {
  const { status, isSubmitRequested } = progress;
  if (status !== 'in_progress') {
    return status === 'locked' ? 'locked' : 'graded';
  }
  if (countBackgroundEvents(progress) >= MAX_BACKGROUND_COUNT) {
    return 'locked';
  }
  return isSubmitRequested || remainingMs <= 0 ? 'submitting' : 'answering';
}
