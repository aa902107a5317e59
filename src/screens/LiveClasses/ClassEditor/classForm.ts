import * as v from 'valibot';
import type { LiveClass } from '../../../api/liveClasses';
import { requireInteger, requireText } from '../../../utils/formSchemas';

const HALF_HOUR_MS = 30 * 60_000;
const WEEK_COUNT_MESSAGE = 'Enter a number from 1 to 52.';

export const weekCountSchema = v.pipe(
  requireInteger(WEEK_COUNT_MESSAGE),
  v.minValue(1, WEEK_COUNT_MESSAGE),
  v.maxValue(52, WEEK_COUNT_MESSAGE),
);

export const classSchema = v.object({
  title: requireText('Enter a title.'),
  subjectId: v.pipe(
    v.string(),
    v.transform(id => id || null),
  ),
  classroomId: requireText('Choose a classroom.'),
  startsAt: v.string(),
  endsAt: v.string(),
  weekCount: weekCountSchema,
  includesFollowing: v.boolean(),
});

/** A new class starts at the next half hour and lasts an hour. */
export function createDefaultValues(liveClass: LiveClass | undefined, now: number) {
  const startMs = Math.ceil(now / HALF_HOUR_MS) * HALF_HOUR_MS;
  return {
    title: liveClass?.title ?? '',
    subjectId: liveClass?.subjectId ?? '',
    classroomId: liveClass?.classroomId ?? '',
    startsAt: liveClass?.startsAt ?? new Date(startMs).toISOString(),
    endsAt: liveClass?.endsAt ?? new Date(startMs + 2 * HALF_HOUR_MS).toISOString(),
    weekCount: '1',
    includesFollowing: false,
  };
}
