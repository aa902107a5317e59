import * as v from 'valibot';
import { useUpdateInvoice } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { FormDateField, FormSheet, FormTextField } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAppForm } from '../../../../hooks/useAppForm';
import { amountSchema, dueDateSchema, formatAmountInput, titleSchema } from '../../invoiceFields';

const schema = v.object({ title: titleSchema, amount: amountSchema, dueDate: dueDateSchema });

export function EditInvoiceSheet({
  invoice,
  onClose,
}: {
  invoice: Schemas['InvoiceDetail'];
  onClose(): void;
}) {
  const { control, createSubmitHandler } = useAppForm(schema, {
    title: invoice.title,
    amount: formatAmountInput(invoice.amount),
    dueDate: invoice.dueDate,
  });
  const updateMutation = useUpdateInvoice(invoice.id);
  const { showToast } = useFeedback();

  const saveInvoice = createSubmitHandler(async body => {
    await updateMutation.mutateAsync(body);
    showToast('Invoice corrected');
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title="Correct invoice"
      submitLabel="Save changes"
      onSubmit={saveInvoice}
      onClose={onClose}
    >
      <FormTextField control={control} name="title" label="What it’s for" />
      <FormTextField control={control} name="amount" label="Amount" inputMode="decimal" />
      <FormDateField control={control} name="dueDate" mode="date" label="Due date" />
    </FormSheet>
  );
}
