import * as v from 'valibot';
import { useApplyAnswerKey } from '../../../../api/questionImports';
import { FormSheet, FormTextField } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAppForm } from '../../../../hooks/useAppForm';
import { requireText } from '../../../../utils/formSchemas';
import { formatCount } from '../../../../utils/text';

const schema = v.object({ text: requireText('Paste or type the answers.') });

export function AnswerKeySheet({ importId, onClose }: { importId: string; onClose(): void }) {
  const { control, createSubmitHandler, reset, setError } = useAppForm(schema, { text: '' });
  const answerKeyMutation = useApplyAnswerKey(importId);
  const { showToast } = useFeedback();

  const applyAnswers = createSubmitHandler(async ({ text }) => {
    const { drafts, unusedEntries } = await answerKeyMutation.mutateAsync(text);
    const summary = `${formatCount(drafts.length, 'answer')} filled in`;
    if (unusedEntries.length > 0) {
      reset({ text });
      setError('text', {
        message: `${summary}. These didn’t fit a question: ${unusedEntries.join(', ')}`,
      });
    } else {
      onClose();
      showToast(summary);
    }
  });

  return (
    <FormSheet
      control={control}
      title="Paste answer key"
      submitLabel="Fill in answers"
      onSubmit={applyAnswers}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label="Answer key"
        placeholder="1-B 2-AC 3-9.8"
        hint="Each question’s number, then its letters or its value. If the numbers restart, paste every section in order."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
