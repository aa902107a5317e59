import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import * as v from 'valibot';
import { useCreateSubject, useSubjects } from '../../../api/institute';
import {
  createChoices,
  Field,
  FormSheet,
  FormTextField,
  IconButton,
  Row,
  SelectField,
} from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireText } from '../../../utils/formSchemas';

const schema = v.object({ name: requireText('Enter the subject’s name.') });

function NewSubjectSheet({
  onCreated,
  onClose,
}: {
  onCreated(subjectId: string): void;
  onClose(): void;
}) {
  const { control, createSubmitHandler } = useAppForm(schema, { name: '' });
  const createSubject = useCreateSubject();
  const addSubject = createSubmitHandler(async ({ name }) => {
    onCreated((await createSubject.mutateAsync(name)).id);
    onClose();
  });
  return (
    <FormSheet
      control={control}
      title="New subject"
      submitLabel="Add subject"
      onSubmit={addSubject}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Subject name"
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}

interface Props {
  value: string;
  error?: string;
  onChange(subjectId: string): void;
}

/** Picks a subject, or adds one. */
export function SubjectField({ value, error, onChange }: Props) {
  const subjects = useSubjects();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Field label="Subject" error={error}>
      <Row>
        <SelectField
          label="Subject"
          isLabelHidden
          isFlexible
          choices={createChoices(subjects.data)}
          emptyMessage="No subjects yet. Add one with the + button."
          value={value}
          onChange={onChange}
        />
        <IconButton icon={Plus} label="New subject" onPress={() => setIsAdding(true)} />
      </Row>
      {isAdding && <NewSubjectSheet onCreated={onChange} onClose={() => setIsAdding(false)} />}
    </Field>
  );
}
