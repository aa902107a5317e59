import * as v from 'valibot';
import { useReadmit } from '../../../api/proctoring';
import { AppText, FormSheet, FormTextField } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireInteger } from '../../../utils/formSchemas';
import type { MonitorRow } from '../monitorRows';

const schema = v.object({ extraMinutes: requireInteger('Enter the minutes, or 0.') });

interface Props {
  row: MonitorRow;
  attemptId: string;
  isReleased: boolean;
  onClose(): void;
}

function describeEffect({ row, isReleased }: Props): string {
  if (isReleased) {
    return 'The solutions are out, so there is no more time. The answers saved so far will be marked.';
  }
  if (row.status === 'locked') {
    return 'The test unlocks with the time that was left at the lock.';
  }
  return row.status === 'in_progress'
    ? 'The student can carry on from another phone. You can also add time.'
    : 'The test reopens for the minutes that you give, with its answers kept.';
}

export function ReadmitSheet(props: Props) {
  const { row, attemptId, isReleased, onClose } = props;
  const { control, createSubmitHandler } = useAppForm(schema, {
    extraMinutes: row.score === null ? '0' : '10',
  });
  const readmitMutation = useReadmit();
  const { showToast } = useFeedback();

  const readmitStudent = createSubmitHandler(async ({ extraMinutes }) => {
    await readmitMutation.mutateAsync({ attemptId, extraMinutes });
    showToast(`${row.name} readmitted`);
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={`Readmit ${row.name}`}
      submitLabel="Readmit student"
      onSubmit={readmitStudent}
      onClose={onClose}
    >
      <AppText color="textSecondary">{describeEffect(props)}</AppText>
      {!isReleased && (
        <FormTextField
          control={control}
          name="extraMinutes"
          label="Extra minutes"
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </FormSheet>
  );
}
