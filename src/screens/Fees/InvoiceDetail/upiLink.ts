interface UpiPayment {
  upiId: string;
  payeeName: string;
  amount: string;
  note: string;
}

// Some UPI apps refuse a longer note, or one with punctuation.
const MAX_NOTE_LENGTH = 50;

/** The link that opens a UPI app with the payment filled in. */
export function buildUpiLink({ upiId, payeeName, amount, note }: UpiPayment): string {
  const plainNote = note
    .replace(/[^a-z0-9]+/gi, ' ')
    .slice(0, MAX_NOTE_LENGTH)
    .trim();
  const payee = encodeURIComponent(upiId).replace('%40', '@');
  return `upi://pay?pa=${payee}&pn=${encodeURIComponent(payeeName)}&am=${amount}&cu=INR&tn=${encodeURIComponent(plainNote)}`;
}
