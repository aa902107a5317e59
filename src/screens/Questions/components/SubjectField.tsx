import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSubjects } from '../../../api/institute';
import { createChoices, Field, IconButton, Row, SelectField } from '../../../components';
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
      {isAdding && <SubjectSheet onCreated={onChange} onClose={() => setIsAdding(false)} />}
    </Field>
  );
}
