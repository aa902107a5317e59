export const MEBIBYTE = 1024 * 1024;

const SMALLEST_UNIT = { name: 'KB', sizeBytes: 1024 };
const LARGER_UNITS = [
  { name: 'GB', sizeBytes: 1024 * MEBIBYTE },
  { name: 'MB', sizeBytes: MEBIBYTE },
];

function selectUnit(byteCount: number) {
  return LARGER_UNITS.find(unit => byteCount >= unit.sizeBytes) ?? SMALLEST_UNIT;
}

function formatAmount(amount: number): number {
  return Number(amount.toFixed(amount < 10 ? 1 : 0));
}

/** "0.6 KB", "310 MB" or "1.4 GB". */
export function formatFileSize(byteCount: number): string {
  const unit = selectUnit(byteCount);
  return `${formatAmount(byteCount / unit.sizeBytes)} ${unit.name}`;
}

/** "12 of 27 MB". */
export function formatSizeProgress(byteCount: number, totalBytes: number): string {
  const amount = formatAmount(byteCount / selectUnit(totalBytes).sizeBytes);
  return `${amount} of ${formatFileSize(totalBytes)}`;
}
