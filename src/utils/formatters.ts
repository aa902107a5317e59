import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { format } from 'date-fns/format';
import type { Schemas } from '../api/types';

type Instant = string | number | Date;
type Locale = Pick<Schemas['InstituteResponse'], 'timezone' | 'currency' | 'country'>;

const DAY_MS = 24 * 60 * 60 * 1000;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

// Hermes takes its time zone names from the phone, which may list only a zone's former name.
const FORMER_ZONE_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

function resolveTimeZone(name: string): string {
  const formerName = FORMER_ZONE_NAMES[name];
  return formerName && Number.isNaN(getTimezoneOffset(name)) ? formerName : name;
}

/** Formats dates and money in the institute's time zone and currency. */
export function createFormatters({ timezone, currency, country }: Locale, getNow: () => number) {
  const resolvedZone = resolveTimeZone(timezone);

  function formatPattern(instant: Instant, pattern: string): string {
    return formatInTimeZone(new Date(instant), resolvedZone, pattern);
  }

  /** The instant at which the institute's clocks show `time` ("10:00") on `dayKey`. */
  function parseLocalTime(dayKey: string, time: string): Date {
    return fromZonedTime(`${dayKey}T${time}`, resolvedZone);
  }

  /** "2027-01-17": the calendar day of `instant` at the institute. */
  function getDayKey(instant: Instant): string {
    return formatPattern(instant, 'yyyy-MM-dd');
  }

  /** "17 Jan" for the day key "2027-01-17", with the year unless it is the current one. */
  function formatDayKey(dayKey: string): string {
    const isCurrentYear = dayKey.slice(0, 4) === formatPattern(getNow(), 'yyyy');
    return formatInTimeZone(new Date(dayKey), 'UTC', isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  }

  function formatDate(instant: Instant): string {
    return formatDayKey(getDayKey(instant));
  }

  /** "today", "tomorrow" or "Sun 17 Jan". */
  function formatDay(instant: Instant): string {
    const dayOffset = (Date.parse(getDayKey(instant)) - Date.parse(getDayKey(getNow()))) / DAY_MS;
    return (
      RELATIVE_DAY_NAMES[dayOffset] ?? `${formatPattern(instant, 'EEE')} ${formatDate(instant)}`
    );
  }

  /** "1:00 pm", followed by the institute's time zone when the phone is in another. */
  function formatTime(instant: Instant): string {
    const time = formatPattern(instant, 'h:mm aaa');
    const isPhoneZone = formatPattern(instant, 'xxx') === format(new Date(instant), 'xxx');
    const zoneName = timezone.replace(/.*\//, '').replaceAll('_', ' ');
    return isPhoneZone ? time : `${time} (${zoneName} time)`;
  }

  function formatDateTime(instant: Instant): string {
    return `${formatDay(instant)}, ${formatTime(instant)}`;
  }

  /** "today, 10:00 am – 1:00 pm". The end names its day when that differs. */
  function formatWindow(start: Instant, end: Instant): string {
    const endText = getDayKey(start) === getDayKey(end) ? formatTime(end) : formatDateTime(end);
    return `${formatDay(start)}, ${formatPattern(start, 'h:mm aaa')} – ${endText}`;
  }

  /** "₹12,500" for the decimal string "12500.00". */
  function formatMoney(amount: string): string {
    const value = Number(amount);
    const digits = Number.isInteger(value)
      ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
      : {};
    return value.toLocaleString(`en-${country}`, { style: 'currency', currency, ...digits });
  }

  return {
    formatPattern,
    parseLocalTime,
    getDayKey,
    formatDayKey,
    formatDate,
    formatDay,
    formatTime,
    formatDateTime,
    formatWindow,
    formatMoney,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
