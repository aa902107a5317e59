import { useUpdateDrafts } from '../../../api/questionImports';
import { AppText, Button, Card, FormScreen, Header, RemoteImage } from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import type { ScreenProps } from '../../../navigation/types';
import { getDraftTitle } from '../ImportReview/draftLabels';
import { QuestionFields } from '../QuestionEditor/components/QuestionFields';
import { useQuestionForm } from '../QuestionEditor/questionForm';
import { PrintedAnswerFields } from './components/PrintedAnswerFields';

export function DraftEditorScreen({ navigation, route }: ScreenProps<'DraftEditor'>) {
  const { importId, draft } = route.params;
  const form = useQuestionForm(draft);
  const updateMutation = useUpdateDrafts(importId);
  const { showToast } = useFeedback();

  const saveDraft = form.createSubmitHandler(async values => {
    await updateMutation.mutateAsync({ ...values, draftIds: [draft.id] });
    showToast('Changes saved');
    navigation.goBack();
  });

  return (
    <FormScreen
      control={form.control}
      header={<Header title="Edit question" subtitle={getDraftTitle(draft)} />}
      footer={
        <Button label="Save changes" isBusy={form.formState.isSubmitting} onPress={saveDraft} />
      }
    >
      {draft.printedImageUrl && (
        <Card gap="sm">
          <AppText variant="caption" color="textSecondary">
            {draft.isPrinted
              ? 'Students see this picture. To change the wording, go back and choose “As text”.'
              : 'As printed, for comparison'}
          </AppText>
          <RemoteImage
            url={draft.printedImageUrl}
            label="The question as printed"
            maxHeight={260}
          />
        </Card>
      )}
      <QuestionFields
        form={form}
        contentFields={
          draft.isPrinted && (
            <PrintedAnswerFields form={form} hasDigitLabels={draft.hasDigitLabels} />
          )
        }
      />
    </FormScreen>
  );
}
