import { useIsMutating } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useAnswerDoubts } from '../../../api/doubts';
import { Button, Card, FormScreen, FormTextField, Header, Notice } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigation/types';
import { requireText } from '../../../utils/formSchemas';
import { formatCount } from '../../../utils/text';
import { TargetSummary } from '../components/TargetSummary';
import { AttachmentField } from './AttachmentField';

const MAX_TEXT_LENGTH = 10_000;

const schema = v.object({
  text: requireText('Write an answer. Students also get it by email.'),
  attachment: v.nullable(
    v.object({ url: v.string(), kind: v.picklist(['image', 'audio', 'video']) }),
  ),
});

export function AnswerDoubtsScreen({ navigation, route }: ScreenProps<'AnswerDoubts'>) {
  const { questionId, contentId, sourceTitle, copies, openStudentCount } = route.params.group;
  const answerMutation = useAnswerDoubts();
  const { showToast } = useFeedback();
  const { control, formState, createSubmitHandler } = useAppForm(schema, {
    text: '',
    attachment: null,
  });
  const { field: attachmentField } = useController({ control, name: 'attachment' });
  // Sending during an upload would omit the attachment.
  const isUploading = useIsMutating() > 0 && !formState.isSubmitting;

  const sendAnswer = createSubmitHandler(async ({ text, attachment }) => {
    await answerMutation.mutateAsync({ questionId, contentId, text, mediaUrl: attachment?.url });
    navigation.goBack();
    showToast('Answer sent');
  });

  return (
    <FormScreen
      control={control}
      header={
        <Header
          title="Answer"
          subtitle={`To ${formatCount(openStudentCount, 'student')}, by email and in the app`}
        />
      }
      footer={
        <Button
          label="Send answer"
          isBusy={formState.isSubmitting}
          isDisabled={isUploading}
          onPress={sendAnswer}
        />
      }
    >
      <Card>
        <TargetSummary target={{ sourceTitle, questionText: copies[0]?.question.text ?? null }} />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="text"
          label="Your answer"
          multiline
          maxLength={MAX_TEXT_LENGTH}
        />
        {copies.some(copy => copy.shufflesOptions) && (
          <Notice
            tone="info"
            message="Options were shuffled for each student, so name an option by its text, not its letter."
          />
        )}
      </Card>
      <AttachmentField value={attachmentField.value} onChange={attachmentField.onChange} />
    </FormScreen>
  );
}
