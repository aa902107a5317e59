import * as v from 'valibot';
import { useRescheduleExam } from '../../../../api/planner';
import type { Schemas } from '../../../../api/types';
import { AppText, DateField, FormDateField, FormSheet } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAppForm } from '../../../../hooks/useAppForm';
import { calculateMovedEnd } from '../../../../utils/timeWindows';
import { OverlapNotice } from '../../components/OverlapNotice';

const schema = v.object({ opensAt: v.string(), closesAt: v.string() });

interface Props {
  exam: Schemas['ExamResponse'];
  onClose(): void;
}

function describeEffect({ hasAttempts, status }: Schemas['ExamResponse']): string {
  if (hasAttempts) {
    return 'Students have started, so only the closing time can change.';
  }
  return status === 'draft'
    ? 'Students hear about this test only after you publish it.'
    : 'If the opening time changes, students are alerted before the new one.';
}

export function RescheduleSheet({ exam, onClose }: Props) {
  const { showToast } = useFeedback();
  const rescheduleMutation = useRescheduleExam(exam.id);
  const form = useAppForm(schema, { opensAt: exam.opensAt, closesAt: exam.closesAt });
  const { opensAt, closesAt } = form.watch();

  function moveWindow(newOpensAt: string) {
    const newClosesAt = calculateMovedEnd(opensAt, closesAt, newOpensAt);
    form.setValue('opensAt', newOpensAt, { shouldDirty: true });
    form.setValue('closesAt', newClosesAt, { shouldDirty: true });
  }

  const saveWindow = form.createSubmitHandler(async values => {
    await rescheduleMutation.mutateAsync(values);
    onClose();
    showToast('Test rescheduled');
  });

  return (
    <FormSheet
      control={form.control}
      title="Reschedule test"
      submitLabel="Save new time"
      onSubmit={saveWindow}
      onClose={onClose}
    >
      <AppText color="textSecondary">{describeEffect(exam)}</AppText>
      <DateField
        label="Opens"
        mode="datetime"
        value={opensAt}
        error={form.formState.errors.opensAt?.message}
        isDisabled={exam.hasAttempts}
        onChange={moveWindow}
      />
      <FormDateField control={form.control} name="closesAt" label="Closes" mode="datetime" />
      <OverlapNotice exam={{ ...exam, opensAt, closesAt }} />
    </FormSheet>
  );
}
