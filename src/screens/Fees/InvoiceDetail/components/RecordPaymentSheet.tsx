import { useState } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useRecordPayment } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { FormSheet, FormTextField, SegmentedControl } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useFormatters } from '../../../../hooks/useFormatters';
import { generateId } from '../../../../utils/ids';
import { amountSchema, formatAmountInput, PAYMENT_METHOD_LABELS } from '../../invoiceFields';

const METHODS = ['cash', 'cheque', 'transfer'] as const;
const METHOD_CHOICES = METHODS.map(value => ({ value, label: PAYMENT_METHOD_LABELS[value] }));

const schema = v.object({
  method: v.picklist(METHODS),
  amount: amountSchema,
  reference: v.string(),
});

export function RecordPaymentSheet({
  invoice,
  onClose,
}: {
  invoice: Schemas['InvoiceDetail'];
  onClose(): void;
}) {
  const { control, createSubmitHandler } = useAppForm(schema, {
    method: 'cash',
    amount: formatAmountInput(invoice.balance),
    reference: '',
  });
  const { field: method } = useController({ control, name: 'method' });
  // A retry after a lost response must not record the payment twice.
  const [idempotencyKey] = useState(generateId);
  const recordMutation = useRecordPayment(invoice.id);
  const { formatMoney } = useFormatters();
  const { requestConfirmation, showToast } = useFeedback();

  const recordPayment = createSubmitHandler(async values => {
    const isConfirmed = await requestConfirmation({
      title: `Record ${formatMoney(values.amount)}?`,
      message: `${invoice.memberName} gets a numbered receipt. A recorded payment can’t be changed.`,
      confirmLabel: 'Record',
    });
    if (isConfirmed) {
      await recordMutation.mutateAsync({ ...values, idempotencyKey });
      showToast('Payment recorded');
      onClose();
    }
  });

  return (
    <FormSheet
      control={control}
      title="Record a payment"
      submitLabel="Record payment"
      onSubmit={recordPayment}
      onClose={onClose}
    >
      <SegmentedControl choices={METHOD_CHOICES} value={method.value} onChange={method.onChange} />
      <FormTextField
        control={control}
        name="amount"
        label="Amount received"
        hint={`The balance is ${formatMoney(invoice.balance)}. Enter less for a part payment.`}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="reference"
        label="Reference (optional)"
        hint="A cheque number or transaction ID, for the receipt."
        autoCorrect={false}
      />
    </FormSheet>
  );
}
