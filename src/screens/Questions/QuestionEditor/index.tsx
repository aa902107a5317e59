import Trash from 'lucide-react-native/icons/trash';
import { useDeleteQuestion, useSaveQuestion } from '../../../api/questions';
import { Button, FormScreen, Header, IconButton } from '../../../components';
import { useFeedback, type DialogOptions } from '../../../context/FeedbackContext';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/types';
import { QuestionFields } from './components/QuestionFields';
import { useQuestionForm } from './questionForm';

const DELETE_DIALOG: DialogOptions = {
  title: 'Delete this question?',
  message:
    'It leaves the bank and any draft test. Published tests and their results keep their copy.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function QuestionEditorScreen({ navigation, route }: ScreenProps<'QuestionEditor'>) {
  const { question, initialValues = {} } = route.params;
  const form = useQuestionForm(question ?? initialValues);
  const saveMutation = useSaveQuestion(question?.id);
  const deleteMutation = useDeleteQuestion();
  const { showToast } = useFeedback();
  const runAction = useAction();

  const saveQuestion = form.createSubmitHandler(async values => {
    await saveMutation.mutateAsync({ ...values, source: initialValues.source });
    showToast(question ? 'Question saved' : 'Question added');
    navigation.goBack();
  });

  async function deleteQuestion(id: string) {
    await deleteMutation.mutateAsync(id);
    navigation.goBack();
  }

  return (
    <FormScreen
      control={form.control}
      isLeaving={deleteMutation.isPending || deleteMutation.isSuccess}
      header={
        <Header
          title={question ? 'Edit question' : 'New question'}
          actions={
            question && (
              <IconButton
                icon={Trash}
                label="Delete question"
                tone="danger"
                isBusy={deleteMutation.isPending}
                onPress={() =>
                  runAction(() => deleteQuestion(question.id), {
                    confirmation: DELETE_DIALOG,
                    successMessage: 'Question deleted',
                  })
                }
              />
            )
          }
        />
      }
      footer={
        <Button label="Save question" isBusy={form.formState.isSubmitting} onPress={saveQuestion} />
      }
    >
      <QuestionFields form={form} />
    </FormScreen>
  );
}
