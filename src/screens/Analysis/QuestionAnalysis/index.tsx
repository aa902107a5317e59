import { useExamAnalysis } from '../../../api/analysis';
import type { Schemas } from '../../../api/types';
import {
  AppText,
  Badge,
  Card,
  Header,
  Notice,
  QueryView,
  QuestionCard,
  Row,
  Screen,
  ScrollBody,
  StatRow,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { formatClock, formatPercent, joinDetails } from '../../../utils/text';
import {
  describeDiscrimination,
  formatCoefficient,
  getDifficultyBadge,
  getKeyWarning,
} from '../analysisText';
import { RegradeSection } from '../components/RegradeSection';
import { AnswerCounts } from './AnswerCounts';

function FiguresCard({ item }: { item: Schemas['QuestionAnalysis'] }) {
  const { facility, discrimination, meanTimeMs } = item;
  return (
    <Card>
      <Row>
        <Badge {...getDifficultyBadge(item)} />
        <AppText variant="caption" color="textSecondary" isFlexible>
          {describeDiscrimination(discrimination)}
        </AppText>
      </Row>
      <StatRow
        stats={[
          { label: 'Marks earned', value: facility === null ? '–' : formatPercent(facility) },
          {
            label: 'Average time',
            value: meanTimeMs === null ? '–' : formatClock(meanTimeMs / 1000),
          },
          { label: 'Discrimination', value: formatCoefficient(discrimination) },
        ]}
      />
    </Card>
  );
}

export function QuestionAnalysisScreen({ route }: ScreenProps<'QuestionAnalysis'>) {
  const { examId, batchId, questionId } = route.params;
  const query = useExamAnalysis(examId, batchId);
  const item = query.data?.questions.find(({ question }) => question.id === questionId);
  const batchName = query.data?.batches.find(batch => batch.id === batchId)?.name;
  const warning = item && getKeyWarning(item);

  return (
    <Screen
      header={
        <Header
          title={item ? `Question ${item.question.number}` : 'Question'}
          subtitle={joinDetails(query.data?.exam.title, batchName)}
        />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton="cards">
          {({ exam, attendance }) =>
            item && (
              <>
                {warning && <Notice message={warning} />}
                <QuestionCard question={item.question} />
                <AnswerCounts item={item} studentCount={attendance.submittedCount} />
                <FiguresCard item={item} />
                <RegradeSection examId={examId} examTitle={exam.title} question={item.question} />
              </>
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
