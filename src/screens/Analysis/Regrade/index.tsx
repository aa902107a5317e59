import { useState } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { usePreviewRegrade } from '../../../api/analysis';
import type { Schemas } from '../../../api/types';
import {
  AnswerInput,
  AppText,
  Button,
  Card,
  Field,
  FormScreen,
  FormTextField,
  Header,
  QuestionCard,
  SegmentedControl,
  TextField,
  type Choice,
} from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigation/types';
import { SIGNED_NUMBER_KEYBOARD } from '../../Questions/QuestionEditor/components/NumericKeyFields';
import { toleranceSchema } from '../../Questions/QuestionEditor/questionForm';
import { PreviewSheet } from './PreviewSheet';

const schema = v.object({
  action: v.picklist(['correct_key', 'full_marks', 'drop']),
  correct: v.array(v.string()),
  tolerance: toleranceSchema,
});

const ACTION_CHOICES: Choice<Schemas['RegradeAction']>[] = [
  { value: 'correct_key', label: 'Correct key' },
  { value: 'full_marks', label: 'Full marks' },
  { value: 'drop', label: 'Drop' },
];

const DESCRIPTIONS_BY_ACTION: Record<Schemas['RegradeAction'], string> = {
  correct_key: 'Every paper is marked again with the answer that you choose below.',
  full_marks: 'Everyone gets this question’s marks, even if they were wrong or left it blank.',
  drop: 'Its marks and negative marks are taken off every paper, and the maximum falls.',
};

export function RegradeScreen({ navigation, route }: ScreenProps<'Regrade'>) {
  const { examId, examTitle, question } = route.params;
  const previewMutation = usePreviewRegrade(examId);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { control, formState, createSubmitHandler } = useAppForm(schema, {
    action: 'correct_key',
    correct: question.correct,
    tolerance: question.tolerance ?? '',
  });
  const { field: action } = useController({ control, name: 'action' });
  const { field: key, fieldState: keyState } = useController({ control, name: 'correct' });
  const keyFieldProps = { label: 'Correct answer', error: keyState.error?.message };
  // An invalid tolerance blocks every action, so its field stays visible.
  const editsKey = action.value === 'correct_key' || Boolean(formState.errors.tolerance);

  const openPreview = createSubmitHandler(async values => {
    await previewMutation.mutateAsync({ ...values, questionId: question.id });
    setIsPreviewOpen(true);
  });

  return (
    <FormScreen
      control={control}
      isLeaving={isPreviewOpen}
      header={<Header title={`Regrade question ${question.number}`} subtitle={examTitle} />}
      footer={
        <Button label="Preview changes" isBusy={formState.isSubmitting} onPress={openPreview} />
      }
    >
      <SegmentedControl choices={ACTION_CHOICES} value={action.value} onChange={action.onChange} />
      <AppText color="textSecondary">{DESCRIPTIONS_BY_ACTION[action.value]}</AppText>
      <QuestionCard question={question} />
      {editsKey && question.type !== 'numeric' && (
        <Field {...keyFieldProps}>
          <AnswerInput question={question} values={key.value} onChange={key.onChange} />
        </Field>
      )}
      {editsKey && question.type === 'numeric' && (
        <Card>
          <TextField
            {...keyFieldProps}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            value={key.value[0] ?? ''}
            onChangeText={text => key.onChange(text.trim() ? [text] : [])}
          />
          <FormTextField
            control={control}
            name="tolerance"
            label="Allowed margin (±)"
            placeholder="0.01"
            keyboardType={SIGNED_NUMBER_KEYBOARD}
          />
        </Card>
      )}
      {isPreviewOpen && previewMutation.isSuccess && (
        <PreviewSheet
          examId={examId}
          request={previewMutation.variables}
          effect={previewMutation.data}
          onCancel={() => setIsPreviewOpen(false)}
          onFinish={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
