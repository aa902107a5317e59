import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect } from 'react';
import { useAssignedExam } from '../../../api/attempts';
import { EmptyState, ErrorState, Header, Screen, ScrollBody, Skeleton } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';

/** Redirects from an exam, which is what a notification names, to the student's last result. */
export function LatestResultScreen({ navigation, route }: ScreenProps<'LatestResult'>) {
  const examQuery = useAssignedExam(route.params.examId);
  const gradedAttempt = examQuery.data?.attempts.find(attempt => attempt.score !== null);
  // A cached exam may lack the newest attempt.
  const { isFetching } = examQuery;
  const attemptId = isFetching ? undefined : gradedAttempt?.id;

  useEffect(() => {
    if (attemptId) {
      navigation.replace('Result', { attemptId });
    }
  }, [attemptId, navigation]);

  function renderPlaceholder() {
    if (examQuery.isPending || isFetching || attemptId) {
      return <Skeleton shape="detail" />;
    }
    return examQuery.error ? (
      <ErrorState error={examQuery.error} onRetry={examQuery.refetch} />
    ) : (
      <EmptyState icon={Trophy} message="Your result appears once you submit." />
    );
  }

  return (
    <Screen header={<Header title="Your result" />}>
      <ScrollBody>{renderPlaceholder()}</ScrollBody>
    </Screen>
  );
}
