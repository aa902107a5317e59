const MINUS_SIGN = '−';

export function selectPlural(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 question", "2 questions". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString('en')} ${selectPlural(count, singular, plural)}`;
}

export function formatMarks(marks: number): string {
  return String(marks).replace('-', MINUS_SIGN);
}

/** "+4", "−1", "0". */
export function formatSignedMarks(marks: number): string {
  return marks > 0 ? `+${marks}` : formatMarks(marks);
}

export function formatPercent(ratio: number): string {
  return `${formatMarks(Math.round(ratio * 100))}%`;
}

/** "42:18", or "1:02:03" from one hour up. */
export function formatClock(totalSeconds: number): string {
  const seconds = Math.max(0, Math.round(totalSeconds));
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const padDigits = (value: number) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(seconds % 60)}`;
}

/** "45 min", "6 h" or "3 days". */
export function formatTimeSpan(durationMs: number): string {
  const minutes = Math.max(0, Math.ceil(durationMs / 60_000));
  if (minutes <= 180) {
    return `${minutes} min`;
  }
  const hours = Math.round(minutes / 60);
  return hours < 24 ? `${hours} h` : formatCount(Math.round(hours / 24), 'day');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: Array<string | false | null | undefined>): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps "130 KB", "42 min" or "9:00 pm" on one line. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) (min|h|[ap]m|[KMG]B)\b/g, '$1\u00A0$2');
}

export function matchesSearch(text: string, search: string): boolean {
  return text.toLowerCase().includes(search.trim().toLowerCase());
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1)]
    .map(word => Array.from(word ?? '')[0] ?? '')
    .join('')
    .toUpperCase();
}

/** 0 → "A", 1 → "B". */
export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** 0 → "A", or 0 → "1" for a printed question that numbers its options. */
export function getOptionLabel(optionIndex: number, hasDigitLabels: boolean): string {
  return hasDigitLabels ? String(optionIndex + 1) : getOptionLetter(optionIndex);
}
