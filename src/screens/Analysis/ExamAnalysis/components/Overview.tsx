import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { Schemas } from '../../../../api/types';
import {
  AppText,
  Badge,
  Card,
  ColumnChart,
  HeroCard,
  ListRow,
  Row,
  RowGroup,
  ScoreRing,
  SectionHeader,
  StatRow,
  type ChartColumn,
} from '../../../../components';
import { formatCount, formatMarks, formatPercent, joinDetails } from '../../../../utils/text';
import { describeReliability, formatCoefficient, getKeyWarning } from '../../analysisText';
import { QuestionAnalysisCard } from './QuestionAnalysisCard';

const MAX_WARNING_COUNT = 3;

interface Props {
  analysis: Schemas['ExamAnalysis'];
  onOpenQuestion(questionId: string): void;
}

function createColumn({
  fromPercent,
  toPercent,
  studentCount,
}: Schemas['HistogramBin']): ChartColumn {
  const isNegative = fromPercent === null;
  const range = isNegative ? 'Below zero' : `${fromPercent} to ${toPercent}%`;
  return {
    label: isNegative ? '<0' : `${fromPercent}`,
    value: studentCount,
    color: isNegative ? 'danger' : 'primary',
    accessibilityLabel: `${range}: ${formatCount(studentCount, 'student')}`,
  };
}

function ReliabilityCard({ alpha }: { alpha: number | null }) {
  const { badge, message } = describeReliability(alpha);
  return (
    <Card gap="xs">
      <Row>
        <AppText variant="heading" role="heading" isFlexible>
          Reliability
        </AppText>
        <Badge {...badge} />
      </Row>
      <AppText>{message}</AppText>
      {alpha !== null && (
        <AppText variant="caption" color="textSecondary">
          Cronbach’s alpha {formatCoefficient(alpha)}
        </AppText>
      )}
    </Card>
  );
}

export function Overview({ analysis, onOpenQuestion }: Props) {
  const navigation = useNavigation();
  const { exam, histogram, mean, median, topScore, maxScore } = analysis;
  const { submittedCount, unfinishedCount, absentCount } = analysis.attendance;
  const studentCount = submittedCount + unfinishedCount + absentCount;
  const warnings = analysis.questions
    .filter(getKeyWarning)
    .sort((first, second) => (first.discrimination ?? 0) - (second.discrimination ?? 0));

  return (
    <>
      <HeroCard>
        <ScoreRing
          label="Average score"
          score={mean ?? 0}
          maxScore={maxScore}
          caption={formatCount(submittedCount, 'first attempt')}
        />
        <StatRow
          isOnDark
          stats={[
            { label: 'Median', value: formatMarks(median ?? 0) },
            { label: 'Top score', value: formatMarks(topScore ?? 0) },
            { label: 'Attendance', value: formatPercent(1 - absentCount / studentCount) },
          ]}
        />
      </HeroCard>
      {histogram.length > 0 && (
        <Card>
          <AppText variant="heading" role="heading">
            How students scored
          </AppText>
          <ColumnChart columns={histogram.map(createColumn)} />
          <AppText variant="caption" color="textSecondary" align="center">
            Students in each 10% band of the marks
          </AppText>
        </Card>
      )}
      {warnings.length > 0 && <SectionHeader title="Check these first" />}
      {warnings.slice(0, MAX_WARNING_COUNT).map(item => (
        <QuestionAnalysisCard key={item.question.id} item={item} onOpen={onOpenQuestion} />
      ))}
      <RowGroup>
        <ListRow
          icon={Users}
          tone="info"
          title={`${submittedCount} of ${formatCount(studentCount, 'student')} submitted`}
          subtitle={joinDetails(
            `${absentCount} ${exam.status === 'closed' ? 'absent' : 'not started'}`,
            unfinishedCount > 0 && `${unfinishedCount} not finished`,
          )}
          onPress={() => navigation.navigate('LiveMonitor', { examId: exam.id })}
        />
      </RowGroup>
      <ReliabilityCard alpha={analysis.alpha} />
    </>
  );
}
