import * as v from 'valibot';
import { useAppForm } from '../../../hooks/useAppForm';
import type { RootParamList } from '../../../navigation/types';
import { amountSchema, dueDateSchema, titleSchema } from '../invoiceFields';

const feeEntries = {
  batchIds: v.array(v.string()),
  student: v.nullable(v.object({ id: v.string(), name: v.string() })),
  title: titleSchema,
  instalments: v.array(v.object({ amount: amountSchema, dueDate: dueDateSchema })),
};

const schema = v.variant('audience', [
  v.object({
    ...feeEntries,
    audience: v.literal('batches'),
    batchIds: v.pipe(feeEntries.batchIds, v.nonEmpty('Choose at least one batch.')),
  }),
  v.object({
    ...feeEntries,
    audience: v.literal('student'),
    student: v.nonNullable(feeEntries.student, 'Choose a student.'),
  }),
]);

export function useInvoiceForm({ student, batchIds = [] }: RootParamList['NewInvoice']) {
  return useAppForm(schema, {
    ...(student ? { audience: 'student', student } : { audience: 'batches', student: null }),
    batchIds,
    title: '',
    instalments: [{ amount: '', dueDate: '' }],
  });
}

export type InvoiceFormControl = ReturnType<typeof useInvoiceForm>['control'];
