import * as v from 'valibot';
import { useUpdateTerm } from '../../../api/planner';
import type { Schemas } from '../../../api/types';
import { FormDateField, FormSheet, FormTextField } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireText } from '../../../utils/formSchemas';

const schema = v.object({
  term: v.string(),
  termStartsOn: requireText('Choose the first day.'),
  termEndsOn: requireText('Choose the last day.'),
});

export function TermSheet({
  batch,
  onClose,
}: {
  batch: Schemas['BatchResponse'];
  onClose(): void;
}) {
  const { showToast } = useFeedback();
  const updateMutation = useUpdateTerm(batch.id);
  const { control, createSubmitHandler } = useAppForm(schema, {
    term: batch.term,
    termStartsOn: batch.termStartsOn ?? '',
    termEndsOn: batch.termEndsOn ?? '',
  });

  const saveTerm = createSubmitHandler(async values => {
    await updateMutation.mutateAsync(values);
    onClose();
    showToast('Term saved');
  });

  return (
    <FormSheet
      control={control}
      title={`Term of ${batch.name}`}
      submitLabel="Save term"
      onSubmit={saveTerm}
      onClose={onClose}
    >
      <FormTextField control={control} name="term" label="Name" placeholder="Semester 1" />
      <FormDateField control={control} name="termStartsOn" label="First day" mode="date" />
      <FormDateField control={control} name="termEndsOn" label="Last day" mode="date" />
    </FormSheet>
  );
}
