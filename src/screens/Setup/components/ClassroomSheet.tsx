import * as v from 'valibot';
import { useSaveClassroom } from '../../../api/institute';
import { useStaff } from '../../../api/members';
import type { Schemas } from '../../../api/types';
import { FormSelectField, FormSheet, FormTextField } from '../../../components';
import { ROLE_LABELS } from '../../../config/roles';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireText } from '../../../utils/formSchemas';
import { DeleteRecordButton } from './DeleteRecordButton';

const schema = v.object({
  name: requireText('Enter the classroom’s name.'),
  teacherIds: v.array(v.string()),
});

interface Props {
  classroom?: Schemas['ClassroomResponse'];
  onSaved?(classroomId: string): void;
  onClose(): void;
}

export function ClassroomSheet({ classroom, onSaved, onClose }: Props) {
  const { control, createSubmitHandler } = useAppForm(schema, {
    name: classroom?.name ?? '',
    teacherIds: classroom?.teacherIds ?? [],
  });
  const { data: staff = [] } = useStaff();
  const saveMutation = useSaveClassroom(classroom?.id);
  const { showToast } = useFeedback();

  const saveClassroom = createSubmitHandler(async body => {
    const saved = await saveMutation.mutateAsync(body);
    onSaved?.(saved.id);
    showToast('Classroom saved');
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={classroom ? 'Edit classroom' : 'New classroom'}
      submitLabel={classroom ? 'Save changes' : 'Add classroom'}
      onSubmit={saveClassroom}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Classroom name"
        autoCapitalize="words"
        autoFocus={!classroom}
      />
      <FormSelectField
        control={control}
        name="teacherIds"
        label="Teachers"
        hint="They run the tests, lectures and classes of this classroom’s batches."
        choices={staff.map(({ id, name, role }) => ({
          value: id,
          label: name,
          description: ROLE_LABELS[role],
        }))}
        emptyMessage="Add teachers under People first."
      />
      {classroom && (
        <DeleteRecordButton collection="classrooms" record={classroom} onDeleted={onClose} />
      )}
    </FormSheet>
  );
}
