/** Calendar arithmetic on day keys ("2027-01-17"), which have no time zone. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Schemas } from '../../api/types';

const SEMESTER_MONTH_COUNT = 6;

/** Both days are included. */
export interface Period {
  startsOn: string;
  endsOn: string;
}

export interface Semester extends Period {
  /** The batches' name for the term. Undefined for a period that is no batch's term. */
  name?: string;
}

export function formatDayPattern(dayKey: string, pattern: string): string {
  return format(parseISO(dayKey), pattern);
}

function createPeriod(start: Date, exclusiveEnd: Date): Period {
  return {
    startsOn: format(start, 'yyyy-MM-dd'),
    endsOn: format(addDays(exclusiveEnd, -1), 'yyyy-MM-dd'),
  };
}

/** The period of `monthCount` months that lies `offset` such periods after `origin`. */
function createOffsetPeriod(origin: Date, monthCount: number, offset: number): Period {
  return createPeriod(
    addMonths(origin, offset * monthCount),
    addMonths(origin, (offset + 1) * monthCount),
  );
}

export function getMonthPeriod(dayKey: string, offset = 0): Period {
  return createOffsetPeriod(startOfMonth(parseISO(dayKey)), 1, offset);
}

/** The span of the batches' running terms or, when none is running, of all their terms. */
function findTerm(batches: Schemas['BatchResponse'][], today: string): Semester | undefined {
  const terms = batches.flatMap(({ term: name, termStartsOn: startsOn, termEndsOn: endsOn }) =>
    startsOn && endsOn ? [{ name: name || 'Term', startsOn, endsOn }] : [],
  );
  if (terms.length === 0) {
    return undefined;
  }
  const runningTerms = terms.filter(term => term.startsOn <= today && today <= term.endsOn);
  return (runningTerms.length > 0 ? runningTerms : terms).reduce((span, term) => ({
    name: span.name === term.name ? span.name : 'All terms',
    startsOn: term.startsOn < span.startsOn ? term.startsOn : span.startsOn,
    endsOn: term.endsOn > span.endsOn ? term.endsOn : span.endsOn,
  }));
}

/** Offset 0 is the batches' term, or else this half of the year. Other offsets are six months. */
export function getSemester(
  batches: Schemas['BatchResponse'][],
  today: string,
  offset: number,
): Semester {
  const term = findTerm(batches, today);
  if (!term) {
    const date = parseISO(today);
    const firstMonthIndex = date.getMonth() - (date.getMonth() % SEMESTER_MONTH_COUNT);
    const halfYearStart = new Date(date.getFullYear(), firstMonthIndex);
    return createOffsetPeriod(halfYearStart, SEMESTER_MONTH_COUNT, offset);
  }
  if (offset === 0) {
    return term;
  }
  return offset < 0
    ? createOffsetPeriod(parseISO(term.startsOn), SEMESTER_MONTH_COUNT, offset)
    : createOffsetPeriod(addDays(parseISO(term.endsOn), 1), SEMESTER_MONTH_COUNT, offset - 1);
}
