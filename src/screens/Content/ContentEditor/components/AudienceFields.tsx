import { useController } from 'react-hook-form';
import { useBatches, useClassrooms } from '../../../../api/institute';
import { Card, createChoices, FormSelectField, SelectField } from '../../../../components';
import { SubjectField } from '../../../Questions/components/SubjectField';
import type { ContentForm } from '../contentForm';

export function AudienceFields({ form }: { form: ContentForm }) {
  const { control } = form;
  const classrooms = useClassrooms();
  const { data: batches = [] } = useBatches();
  const classroom = useController({ control, name: 'classroomId' });
  const subject = useController({ control, name: 'subjectId' });
  const listBatches = (classroomId: string) =>
    batches.filter(batch => batch.classroomId === classroomId);

  function selectClassroom(classroomId: string) {
    if (classroomId === classroom.field.value) {
      return;
    }
    classroom.field.onChange(classroomId);
    const [firstBatch, secondBatch] = listBatches(classroomId);
    const batchId = firstBatch && !secondBatch ? firstBatch.id : '';
    form.setValue('batchId', batchId, { shouldValidate: batchId !== '' });
  }

  return (
    <Card gap="lg">
      <SelectField
        label="Classroom"
        choices={createChoices(classrooms.data)}
        emptyMessage="You have no classrooms yet. Management allocates teachers to them."
        value={classroom.field.value}
        error={classroom.fieldState.error?.message}
        onChange={selectClassroom}
      />
      <FormSelectField
        control={control}
        name="batchId"
        label="Batch"
        choices={createChoices(listBatches(classroom.field.value))}
        emptyMessage="Choose a classroom that has a batch."
      />
      <SubjectField
        value={subject.field.value}
        error={subject.fieldState.error?.message}
        onChange={subject.field.onChange}
      />
    </Card>
  );
}
