export const invoiceMessages = {
  amount_below_paid: 'The amount can’t be less than what has already been paid.',
  amount_exceeds_balance: 'That is more than the balance.',
  card_unavailable: 'Your institute doesn’t take cards in the app.',
  currency_in_use: 'The currency can’t change once there are invoices.',
  gateway_unavailable:
    'The card service isn’t answering. You haven’t been charged. Try again soon.',
  invoice_cancelled: 'This invoice has been cancelled.',
  invoice_has_payments: 'Part of this invoice is paid. Lower its amount instead of cancelling it.',
  invoice_paid: 'This invoice is already paid.',
  no_students_to_invoice: 'There are no active students in these batches.',
  payment_already_recorded: 'Your first try was recorded. Close this and check the receipts.',
  payment_pending: 'A transfer for this invoice is waiting to be confirmed or rejected.',
  transfer_closed: 'This transfer has already been confirmed or rejected.',
};
