/** Proctor events that wait in an attempt's progress until the server acknowledges them. */
import type { Schemas } from '../../api/types';
import type { LocalFile } from '../../platform/files';
import type { Progress } from './progress';

/** The server applies the same limit. The phone applies it too, so that it locks while offline. */
export const MAX_BACKGROUND_COUNT = 3;
const MAX_UPLOAD_FAILURE_COUNT = 3;

export interface PendingEvent extends Omit<Required<Schemas['ProctorEventInput']>, 'imageUrl'> {
  photo?: LocalFile;
  failureCount: number;
}

export function listBackgroundEvents(progress: Progress): PendingEvent[] {
  return progress.events.filter(event => event.type === 'app_background');
}

export function countBackgroundEvents(progress: Progress): number {
  return progress.backgroundCount + listBackgroundEvents(progress).length;
}

export function removeEvent(
  progress: Progress,
  eventId: string,
  backgroundCount: number,
): Progress {
  return {
    ...progress,
    backgroundCount,
    events: progress.events.filter(({ id }) => id !== eventId),
  };
}

/** An event whose photo keeps failing, for example because it was deleted, is sent without it. */
export function recordEventFailure(progress: Progress, eventId: string): Progress {
  const events = progress.events.map(event => {
    const failureCount = event.failureCount + 1;
    const photo = failureCount < MAX_UPLOAD_FAILURE_COUNT ? event.photo : undefined;
    return event.id === eventId ? { ...event, failureCount, photo } : event;
  });
  return { ...progress, events };
}
