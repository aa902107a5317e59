import * as v from 'valibot';
import { useCreateSubject, useRenameSubject } from '../../../api/institute';
import type { Schemas } from '../../../api/types';
import { FormSheet, FormTextField } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireText } from '../../../utils/formSchemas';
import { DeleteRecordButton } from './DeleteRecordButton';

const schema = v.object({ name: requireText('Enter the subject’s name.') });

interface Props {
  subject?: Schemas['SubjectResponse'];
  onCreated?(subjectId: string): void;
  onClose(): void;
}

export function SubjectSheet({ subject, onCreated, onClose }: Props) {
  const { control, createSubmitHandler } = useAppForm(schema, { name: subject?.name ?? '' });
  const createMutation = useCreateSubject();
  const renameMutation = useRenameSubject();
  const { showToast } = useFeedback();

  const saveSubject = createSubmitHandler(async ({ name }) => {
    if (subject) {
      await renameMutation.mutateAsync({ id: subject.id, name });
    } else {
      const created = await createMutation.mutateAsync(name);
      onCreated?.(created.id);
    }
    showToast('Subject saved');
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={subject ? 'Edit subject' : 'New subject'}
      submitLabel={subject ? 'Save changes' : 'Add subject'}
      onSubmit={saveSubject}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Subject name"
        autoCapitalize="words"
        autoFocus={!subject}
      />
      {subject && <DeleteRecordButton collection="subjects" record={subject} onDeleted={onClose} />}
    </FormSheet>
  );
}
