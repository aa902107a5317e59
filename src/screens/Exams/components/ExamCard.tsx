import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Schemas } from '../../../api/types';
import { AppText, Card, Column, Divider, ExamBadges, Icon, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeFirst, formatCount, joinDetails } from '../../../utils/text';
import { useBatchNameFormatter } from '../../Setup/hooks/useBatchNameFormatter';

export function ExamCard({ exam }: { exam: Schemas['ExamResponse'] }) {
  const navigation = useNavigation();
  const { formatWindow } = useFormatters();
  const formatBatchNames = useBatchNameFormatter();
  return (
    <Card onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}>
      <ExamBadges exam={exam} />
      <Column gap="xxs">
        <AppText variant="heading">{exam.title}</AppText>
        <AppText color="textSecondary">
          {capitalizeFirst(formatWindow(exam.opensAt, exam.closesAt))}
        </AppText>
      </Column>
      <Divider />
      <Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={2} isFlexible>
          {joinDetails(
            formatCount(exam.questionIds.length, 'question'),
            `${exam.durationMin} min`,
            formatBatchNames(exam.batchIds),
          )}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </Card>
  );
}
