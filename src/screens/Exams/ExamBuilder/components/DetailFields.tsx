import { useController } from 'react-hook-form';
import type { Schemas } from '../../../../api/types';
import {
  Card,
  Field,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  SegmentedControl,
  type Choice,
} from '../../../../components';
import { useBatchChoices } from '../../../Setup/hooks/useBatchChoices';
import type { ExamFormControl } from '../examForm';

const KIND_CHOICES: Choice<Schemas['ExamKind']>[] = [
  { value: 'exam', label: 'Exam' },
  { value: 'practice', label: 'Practice test' },
];

const KIND_HINTS = {
  exam: 'Students see the solutions after the test closes.',
  practice: 'Students see the solutions as soon as they submit.',
};

export function DetailFields({
  control,
  hasAttempts,
}: {
  control: ExamFormControl;
  hasAttempts: boolean;
}) {
  const batchChoices = useBatchChoices();
  const { field: kind } = useController({ control, name: 'kind' });
  return (
    <Card gap="lg">
      <FormTextField control={control} name="title" label="Title" autoCapitalize="sentences" />
      <FormSelectField
        control={control}
        name="batchIds"
        label="Batches"
        choices={batchChoices}
        emptyMessage="You have no batches yet. Management creates them and allocates teachers to their classrooms."
      />
      {!hasAttempts && (
        <>
          <Field label="Kind" hint={KIND_HINTS[kind.value]}>
            <SegmentedControl choices={KIND_CHOICES} value={kind.value} onChange={kind.onChange} />
          </Field>
          <FormSwitchField
            control={control}
            name="proctored"
            label="Proctored"
            hint="A selfie, camera checks, and a lock after leaving the app 3 times"
          />
        </>
      )}
    </Card>
  );
}
