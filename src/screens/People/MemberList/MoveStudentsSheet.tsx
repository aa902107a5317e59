import * as v from 'valibot';
import { useMoveStudents } from '../../../api/members';
import { AppText, FormSelectField, FormSheet } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireText } from '../../../utils/formSchemas';
import { formatCount } from '../../../utils/text';
import { useBatchChoices } from '../../Setup/hooks/useBatchChoices';

const schema = v.object({ toBatchId: requireText('Choose a batch.') });

interface Props {
  fromBatchId: string | null;
  studentCount: number;
  onClose(): void;
}

export function MoveStudentsSheet({ fromBatchId, studentCount, onClose }: Props) {
  const { control, createSubmitHandler } = useAppForm(schema, { toBatchId: '' });
  const choices = useBatchChoices().filter(choice => choice.value !== fromBatchId);
  const moveMutation = useMoveStudents();
  const { showToast } = useFeedback();

  const moveStudents = createSubmitHandler(async ({ toBatchId }) => {
    await moveMutation.mutateAsync({ fromBatchId, toBatchId });
    showToast('Students moved');
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title="Move to a batch"
      submitLabel={`Move ${formatCount(studentCount, 'student')}`}
      onSubmit={moveStudents}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        They will see the new batch’s tests, lectures and classes instead. Their results and
        invoices are kept.
      </AppText>
      <FormSelectField
        control={control}
        name="toBatchId"
        label="New batch"
        choices={choices}
        emptyMessage="There is no other batch. Create one under More, then Batches."
      />
    </FormSheet>
  );
}
