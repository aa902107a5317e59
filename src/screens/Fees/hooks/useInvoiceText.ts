import type { Schemas } from '../../../api/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { isUnpaid } from '../invoiceFields';

export function useInvoiceText(invoice: Schemas['InvoiceResponse']) {
  const { formatMoney, formatDayKey } = useFormatters();
  const { amount, balance, paidAmount, dueDate, isOverdue } = invoice;
  const isPartPaid = isUnpaid(invoice) && Number(paidAmount) > 0;
  return {
    /** What is left to pay, or the full amount of a closed invoice. */
    amountText: formatMoney(isUnpaid(invoice) ? balance : amount),
    dueText: `${isOverdue ? 'Was due' : 'Due'} ${formatDayKey(dueDate)}`,
    partPaidText: isPartPaid ? `${formatMoney(paidAmount)} of ${formatMoney(amount)} paid` : null,
  };
}
