import { useState } from 'react';
import * as v from 'valibot';
import { getErrorMessage } from '../../../api/errorMessages';
import { useClassrooms } from '../../../api/institute';
import { useCreateLiveClass, useUpdateLiveClass } from '../../../api/liveClasses';
import {
  Button,
  Card,
  createChoices,
  DateField,
  FormDateField,
  FormScreen,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  Header,
  SwitchField,
} from '../../../components';
import { useAppServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigation/types';
import { calculateMovedEnd } from '../../../utils/timeWindows';
import { SubjectField } from '../../Questions/components/SubjectField';
import { classSchema, createDefaultValues, weekCountSchema } from './classForm';
import { ClassOverlapNotice } from './ClassOverlapNotice';

const DEFAULT_WEEK_COUNT = '12';
const NO_CLASSROOMS_MESSAGE = 'You have no classrooms yet. Management adds and allocates them.';

export function LiveClassEditorScreen({ navigation, route }: ScreenProps<'LiveClassEditor'>) {
  const { liveClass } = route.params;
  const { clock } = useAppServices();
  const { showToast } = useFeedback();
  const classrooms = useClassrooms();
  const createMutation = useCreateLiveClass();
  const updateMutation = useUpdateLiveClass();
  const [isWeekly, setIsWeekly] = useState(false);
  const form = useAppForm(classSchema, createDefaultValues(liveClass, clock.getNow()));
  const { control, formState } = form;
  const { subjectId, classroomId, startsAt, endsAt, includesFollowing } = form.watch();
  const parsedWeekCount = v.safeParse(weekCountSchema, form.watch('weekCount'));

  function moveClass(newStartsAt: string) {
    const newEndsAt = calculateMovedEnd(startsAt, endsAt, newStartsAt);
    form.setValue('startsAt', newStartsAt, { shouldDirty: true });
    form.setValue('endsAt', newEndsAt, { shouldDirty: true });
  }

  function toggleRepeat(isEnabled: boolean) {
    setIsWeekly(isEnabled);
    form.setValue('weekCount', isEnabled ? DEFAULT_WEEK_COUNT : '1', {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const saveClass = form.createSubmitHandler(async values => {
    if (liveClass) {
      await updateMutation.mutateAsync({ ...values, id: liveClass.id });
      showToast('Changes saved');
    } else {
      await createMutation.mutateAsync(values);
      showToast(values.weekCount > 1 ? `${values.weekCount} classes scheduled` : 'Class scheduled');
    }
    navigation.goBack();
  });

  return (
    <FormScreen
      control={control}
      header={<Header title={liveClass ? 'Edit class' : 'New class'} />}
      footer={
        <>
          <ClassOverlapNotice
            schedule={{
              ...{ classroomId, startsAt, endsAt, includesFollowing },
              weekCount: parsedWeekCount.success ? parsedWeekCount.output : 1,
              liveClassId: liveClass?.id,
            }}
          />
          <Button
            label={liveClass ? 'Save changes' : 'Schedule class'}
            isBusy={formState.isSubmitting}
            onPress={saveClass}
          />
        </>
      }
    >
      <Card gap="lg">
        <FormTextField control={control} name="title" label="Title" maxLength={200} />
        <SubjectField
          value={subjectId}
          onChange={id => form.setValue('subjectId', id, { shouldDirty: true })}
        />
        <FormSelectField
          control={control}
          name="classroomId"
          label="Classroom"
          hint="Students in all of its batches can join."
          choices={createChoices(classrooms.data)}
          emptyMessage={
            classrooms.error ? getErrorMessage(classrooms.error) : NO_CLASSROOMS_MESSAGE
          }
        />
      </Card>
      <Card gap="lg">
        <DateField
          label="Starts"
          mode="datetime"
          value={startsAt}
          error={formState.errors.startsAt?.message}
          onChange={moveClass}
        />
        <FormDateField control={control} name="endsAt" label="Ends" mode="datetime" />
        {!liveClass && (
          <SwitchField label="Repeat weekly" value={isWeekly} onChange={toggleRepeat} />
        )}
        {isWeekly && (
          <FormTextField
            control={control}
            name="weekCount"
            label="Number of weeks"
            hint="Including this first class."
            inputMode="numeric"
          />
        )}
        {liveClass?.seriesId ? (
          <FormSwitchField
            control={control}
            name="includesFollowing"
            label="Change later weeks too"
            hint="Otherwise only this class changes."
          />
        ) : null}
      </Card>
    </FormScreen>
  );
}
