import Clock from 'lucide-react-native/icons/clock';
import type { Schemas } from '../../../../api/types';
import { Card, Notice, StatRow } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServerNow } from '../../../../hooks/useServerNow';
import { formatCount, formatSignedMarks, selectPlural } from '../../../../utils/text';

export function ExamStats({ exam }: { exam: Schemas['AssignedExam'] }) {
  const { formatTime } = useFormatters();
  const startsAt = Math.max(useServerNow(), Date.parse(exam.opensAt));
  const minutesUntilClose = Math.max(
    0,
    Math.round((Date.parse(exam.closesAt) - startsAt) / 60_000),
  );
  const availableMinutes = Math.min(exam.durationMin, minutesUntilClose);
  const marking =
    exam.marks === null || exam.negative === null
      ? { label: 'Total marks', value: exam.maxScore }
      : {
          label: 'Marking',
          value: `${formatSignedMarks(exam.marks)} / ${formatSignedMarks(-exam.negative)}`,
        };

  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: selectPlural(exam.questionCount, 'Question'), value: exam.questionCount },
            { label: selectPlural(availableMinutes, 'Minute'), value: availableMinutes },
            marking,
          ]}
        />
      </Card>
      {availableMinutes > 0 && availableMinutes < exam.durationMin && (
        <Notice
          icon={Clock}
          message={`The test closes at ${formatTime(exam.closesAt)}, so you have ${formatCount(availableMinutes, 'minute')} instead of ${exam.durationMin}.`}
        />
      )}
    </>
  );
}
