import * as v from 'valibot';
import type { Schemas } from '../../api/types';
import { requireDecimal, requireText } from '../../utils/formSchemas';

export const PAYMENT_METHOD_LABELS: Record<Schemas['PaymentMethod'], string> = {
  card: 'Card',
  cash: 'Cash',
  cheque: 'Cheque',
  transfer: 'UPI or bank',
};

export const titleSchema = requireText('Say what the fee is for.');
export const dueDateSchema = requireText('Choose a date.');
export const amountSchema = v.pipe(
  requireDecimal('Enter an amount, like 12500.'),
  v.check(amount => Number(amount) > 0, 'Enter more than 0.'),
);

/** "12500" for "12500.00": an amount as a person would type it. */
export function formatAmountInput(amount: string): string {
  return amount.replace(/\.00$/, '');
}

export function isUnpaid({ status }: Schemas['InvoiceResponse']): boolean {
  return status !== 'paid' && status !== 'cancelled';
}

export function findOpenTransfer({ status, intent }: Schemas['InvoiceDetail']) {
  return status === 'pending' && intent?.method === 'transfer' ? intent : null;
}

export function isPayable(invoice: Schemas['InvoiceDetail']): boolean {
  return isUnpaid(invoice) && !findOpenTransfer(invoice);
}
