import Clock from 'lucide-react-native/icons/clock';
import * as v from 'valibot';
import { useCreateDoubt, useDoubtAnswers, useDoubts } from '../../../api/doubts';
import {
  Button,
  Card,
  FormScreen,
  FormSwitchField,
  FormTextField,
  Header,
  Notice,
  SectionHeader,
  SectionPlaceholder,
} from '../../../components';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigation/types';
import { requireText } from '../../../utils/formSchemas';
import { AnswerCard } from '../components/AnswerCard';
import { TargetSummary } from '../components/TargetSummary';

const MAX_TEXT_LENGTH = 2000;

const schema = v.object({
  text: requireText('Write what you’d like to ask.'),
  disputesKey: v.boolean(),
});

export function RaiseDoubtScreen({ navigation, route }: ScreenProps<'RaiseDoubt'>) {
  const { targetId, attemptId } = route.params;
  const { data: answers = [], isSuccess, error, refetch } = useDoubtAnswers(targetId);
  const openDoubt = useDoubts({ targetId, status: 'open' }).data?.items[0];
  const createMutation = useCreateDoubt();
  const { showToast } = useFeedback();
  const { control, formState, createSubmitHandler } = useAppForm(schema, {
    text: '',
    disputesKey: false,
  });

  const sendDoubt = createSubmitHandler(async values => {
    const target = attemptId ? { questionId: targetId, attemptId } : { contentId: targetId };
    await createMutation.mutateAsync({ ...values, ...target });
    navigation.goBack();
    showToast('Doubt sent to your teacher');
  });

  return (
    <FormScreen
      control={control}
      header={<Header title="Raise doubt" />}
      footer={<Button label="Send doubt" isBusy={formState.isSubmitting} onPress={sendDoubt} />}
    >
      <Card>
        <TargetSummary target={route.params} />
      </Card>
      {!isSuccess && (
        <SectionPlaceholder
          errorTitle="Couldn’t check for earlier answers."
          error={error}
          onRetry={refetch}
        />
      )}
      {answers.length > 0 && (
        <>
          <SectionHeader title="Already answered" />
          {answers.map(answer => (
            <AnswerCard key={answer.id} answer={answer} />
          ))}
          <SectionHeader title="Still unsure?" />
        </>
      )}
      {openDoubt && (
        <Notice tone="info" icon={Clock} title="Waiting for an answer:" message={openDoubt.text} />
      )}
      <Card>
        <FormTextField
          control={control}
          name="text"
          label="Your doubt"
          placeholder="Say where you got stuck"
          multiline
          maxLength={MAX_TEXT_LENGTH}
        />
        {attemptId && (
          <FormSwitchField
            control={control}
            name="disputesKey"
            label="The answer key looks wrong"
            hint="If your teacher agrees, everyone’s marks are corrected."
          />
        )}
      </Card>
    </FormScreen>
  );
}
