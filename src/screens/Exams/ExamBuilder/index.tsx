import Eye from 'lucide-react-native/icons/eye';
import * as v from 'valibot';
import { useSaveExam } from '../../../api/exams';
import { Button, FormScreen, Header, Notice, Row } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import type { ScreenProps } from '../../../navigation/types';
import { DetailFields } from './components/DetailFields';
import { FormOverlapNotice } from './components/FormOverlapNotice';
import { MarkingFields } from './components/MarkingFields';
import { PaperFields } from './components/PaperFields';
import { ScheduleFields } from './components/ScheduleFields';
import { paperSchema, useExamForm } from './examForm';

export function ExamBuilderScreen({ navigation, route }: ScreenProps<'ExamBuilder'>) {
  const { exam, initialValues = {} } = route.params;
  const form = useExamForm(exam ?? initialValues);
  const { control } = form;
  const saveMutation = useSaveExam();
  const { showToast } = useFeedback();
  const isPublished = exam !== undefined && exam.status !== 'draft';
  const hasAttempts = exam?.hasAttempts ?? false;

  const saveExam = form.createSubmitHandler(async body => {
    const saved = await saveMutation.mutateAsync({ id: exam?.id, body });
    showToast(isPublished ? 'Changes saved' : 'Draft saved');
    if (exam) {
      navigation.goBack();
    } else {
      navigation.replace('ExamDetail', { examId: saved.id });
    }
  });

  async function openPreview() {
    if (await form.trigger(['questionIds', 'marksOverride', 'negativeOverride'])) {
      const paper = { ...v.parse(paperSchema, form.getValues()), examId: exam?.id };
      navigation.navigate('ExamPreview', { title: form.getValues('title'), paper });
    }
  }

  return (
    <FormScreen
      control={control}
      header={<Header title={exam ? 'Edit test' : 'New test'} />}
      footer={
        <Row>
          <Button label="Preview" icon={Eye} variant="outline" onPress={openPreview} />
          <Button
            label={isPublished ? 'Save changes' : 'Save draft'}
            isBusy={form.formState.isSubmitting}
            isFlexible
            onPress={saveExam}
          />
        </Row>
      }
    >
      {hasAttempts && (
        <Notice
          tone="info"
          title="Students have started."
          message="The questions, marking, duration and opening time are now fixed."
        />
      )}
      <DetailFields control={control} hasAttempts={hasAttempts} />
      {!hasAttempts && <PaperFields control={control} />}
      <ScheduleFields control={control} hasAttempts={hasAttempts} />
      <FormOverlapNotice control={control} examId={exam?.id} />
      {!hasAttempts && <MarkingFields control={control} />}
    </FormScreen>
  );
}
