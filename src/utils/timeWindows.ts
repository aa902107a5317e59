/** The end of the window from `start` to `end` once it is moved to `newStart`. All are ISO 8601. */
export function calculateMovedEnd(start: string, end: string, newStart: string): string {
  return new Date(Date.parse(newStart) + Date.parse(end) - Date.parse(start)).toISOString();
}
