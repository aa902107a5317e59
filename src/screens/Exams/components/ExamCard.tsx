import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../api/types';
import { ExamBadges, ScheduleCard } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCount, joinDetails } from '../../../utils/text';
import { useBatchNameFormatter } from '../../Setup/hooks/useBatchNameFormatter';

export function ExamCard({ exam }: { exam: Schemas['ExamResponse'] }) {
  const navigation = useNavigation();
  const { formatWindow } = useFormatters();
  const formatBatchNames = useBatchNameFormatter();
  return (
    <ScheduleCard
      badges={<ExamBadges exam={exam} />}
      title={exam.title}
      windowText={formatWindow(exam.opensAt, exam.closesAt)}
      details={joinDetails(
        formatCount(exam.questionIds.length, 'question'),
        `${exam.durationMin} min`,
        formatBatchNames(exam.batchIds),
      )}
      onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}
    />
  );
}
