import { useNavigation } from '@react-navigation/native';
import { useExams } from '../../../api/exams';
import { useBatches } from '../../../api/institute';
import { useQuestions } from '../../../api/questions';
import { Button, HeroCard, HeroHeading } from '../../../components';

function NextStepCard() {
  const navigation = useNavigation();
  const { data: batches } = useBatches();
  const { data: questions } = useQuestions({});
  if (!batches || !questions) {
    return null;
  }
  const hasBatches = batches.length > 0;
  const action =
    hasBatches && questions.totalCount > 0
      ? { label: 'Build your first test', onPress: () => navigation.navigate('ExamBuilder', {}) }
      : { label: 'Write a question', onPress: () => navigation.navigate('QuestionEditor', {}) };
  return (
    <HeroCard>
      <HeroHeading
        title="Set your first test"
        message={
          hasBatches
            ? 'Fill the question bank, then pick questions and a time for your batch.'
            : 'Ask management to allocate you a classroom with a batch. You can write questions meanwhile.'
        }
      />
      <Button {...action} variant="accent" />
    </HeroCard>
  );
}

/** The next step for a teacher who has no exams. It renders nothing once there is one. */
export function FirstExamCard() {
  return useExams({ limit: 1 }).data?.totalCount === 0 ? <NextStepCard /> : null;
}
