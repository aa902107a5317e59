import { useState } from 'react';
import { useSubjects } from '../../../api/institute';
import { CreatableSelectField, createChoices } from '../../../components';
import { SubjectSheet } from '../../Setup/components/SubjectSheet';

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
    <>
      <CreatableSelectField
        label="Subject"
        choices={createChoices(subjects.data)}
        emptyMessage="No subjects yet. Add one with the + button."
        value={value}
        error={error}
        createAction={{ label: 'New subject', onPress: () => setIsAdding(true) }}
        onChange={onChange}
      />
      {isAdding && <SubjectSheet onCreated={onChange} onClose={() => setIsAdding(false)} />}
    </>
  );
}
