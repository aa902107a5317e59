const GROUPING_PATTERNS = [
  // India
  /^(\+91)(\d{5})(\d{5})$/,
  // The United States and Canada
  /^(\+1)(\d{3})(\d{3})(\d{4})$/,
];

/** "+91 98765 43210" for the E.164 number "+919876543210". Other countries' are unchanged. */
export function formatPhoneNumber(phone: string): string {
  const match = GROUPING_PATTERNS.map(pattern => pattern.exec(phone)).find(Boolean);
  // No-break spaces keep the number on one line.
  return match ? match.slice(1).join('\u00A0') : phone;
}
