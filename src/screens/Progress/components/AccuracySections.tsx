import Target from 'lucide-react-native/icons/target';
import type { Schemas } from '../../../api/types';
import {
  AppText,
  Badge,
  BarChart,
  Card,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
} from '../../../components';
import { useSubjectColor } from '../../../hooks/useSubjectColor';
import { formatPercent, joinDetails } from '../../../utils/text';

export function AccuracySections({ subjects, weakestTopics }: Schemas['AccuracyBreakdown']) {
  const getSubjectColor = useSubjectColor();
  if (subjects.length === 0) {
    return (
      <Notice
        tone="info"
        message="Your accuracy by subject and topic appears when a test’s solutions open."
      />
    );
  }
  return (
    <>
      <Card>
        <AppText variant="heading" role="heading">
          Accuracy by subject
        </AppText>
        <BarChart
          maxValue={1}
          bars={subjects.map(({ subjectName, accuracy }) => ({
            label: subjectName,
            value: accuracy,
            valueText: formatPercent(accuracy),
            color: getSubjectColor(subjectName),
          }))}
        />
      </Card>
      {weakestTopics.length > 0 && (
        <>
          <SectionHeader title="Weakest topics" />
          <RowGroup>
            {weakestTopics.map(({ topic, subjectName, correctCount, answeredCount, accuracy }) => (
              <ListRow
                key={joinDetails(subjectName, topic)}
                icon={Target}
                tone="warning"
                title={topic}
                subtitle={joinDetails(subjectName, `${correctCount} of ${answeredCount} correct`)}
                trailing={<Badge label={formatPercent(accuracy)} />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
