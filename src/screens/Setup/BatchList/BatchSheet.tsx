import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useClassrooms, useSaveBatch } from '../../../api/institute';
import type { Schemas } from '../../../api/types';
import {
  CreatableSelectField,
  createChoices,
  FormDateField,
  FormSheet,
  FormTextField,
  Row,
  TextButton,
} from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireText } from '../../../utils/formSchemas';
import { ClassroomSheet } from '../components/ClassroomSheet';
import { DeleteRecordButton } from '../components/DeleteRecordButton';

const optionalDateSchema = v.pipe(
  v.string(),
  v.transform(dayKey => dayKey || null),
);

const schema = v.object({
  name: requireText('Enter the batch’s name.'),
  classroomId: requireText('Choose a classroom, or add one with the + button.'),
  term: v.string(),
  termStartsOn: optionalDateSchema,
  termEndsOn: optionalDateSchema,
});

interface Props {
  batch?: Schemas['BatchResponse'];
  onClose(): void;
}

export function BatchSheet({ batch, onClose }: Props) {
  const { control, createSubmitHandler, setValue } = useAppForm(schema, {
    name: batch?.name ?? '',
    classroomId: batch?.classroomId ?? '',
    term: batch?.term ?? '',
    termStartsOn: batch?.termStartsOn ?? '',
    termEndsOn: batch?.termEndsOn ?? '',
  });
  const classroomId = useController({ control, name: 'classroomId' });
  const hasDates = useWatch({ control, name: ['termStartsOn', 'termEndsOn'] }).some(Boolean);
  const [isAddingClassroom, setIsAddingClassroom] = useState(false);
  const classrooms = useClassrooms();
  const saveMutation = useSaveBatch(batch?.id);
  const { showToast } = useFeedback();

  const saveBatch = createSubmitHandler(async body => {
    await saveMutation.mutateAsync(body);
    showToast('Batch saved');
    onClose();
  });

  function clearDates() {
    setValue('termStartsOn', '', { shouldDirty: true });
    setValue('termEndsOn', '', { shouldDirty: true });
  }

  return (
    <FormSheet
      control={control}
      title={batch ? 'Edit batch' : 'New batch'}
      submitLabel={batch ? 'Save changes' : 'Add batch'}
      onSubmit={saveBatch}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Batch name" autoCapitalize="words" />
      <CreatableSelectField
        label="Classroom"
        choices={createChoices(classrooms.data)}
        emptyMessage="No classrooms yet. Add one with the + button."
        value={classroomId.field.value}
        error={classroomId.fieldState.error?.message}
        createAction={{ label: 'New classroom', onPress: () => setIsAddingClassroom(true) }}
        onChange={classroomId.field.onChange}
      />
      <FormTextField
        control={control}
        name="term"
        label="Term (optional)"
        placeholder="For example, Semester 1"
      />
      <Row gap="md" align="flex-start">
        <FormDateField
          control={control}
          name="termStartsOn"
          mode="date"
          label="First day"
          isFlexible
        />
        <FormDateField
          control={control}
          name="termEndsOn"
          mode="date"
          label="Last day"
          isFlexible
        />
      </Row>
      {hasDates && <TextButton label="Clear the dates" onPress={clearDates} />}
      {batch && <DeleteRecordButton collection="batches" record={batch} onDeleted={onClose} />}
      {isAddingClassroom && (
        <ClassroomSheet
          onSaved={classroomId.field.onChange}
          onClose={() => setIsAddingClassroom(false)}
        />
      )}
    </FormSheet>
  );
}
