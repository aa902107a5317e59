import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Calendar from 'lucide-react-native/icons/calendar';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import type { Schemas } from '../../../../api/types';
import { ListRow, RowGroup } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { formatCount } from '../../../../utils/text';

export function ExamRules({ exam }: { exam: Schemas['AssignedExam'] }) {
  const { formatWindow } = useFormatters();
  const hasNegativeMarks = exam.negative !== 0;
  return (
    <RowGroup>
      <ListRow
        icon={Calendar}
        title={`${formatCount(exam.attemptsLeft, 'attempt')} left`}
        subtitle={`Open ${formatWindow(exam.opensAt, exam.closesAt)}`}
      />
      <ListRow
        icon={Timer}
        title="The clock doesn’t pause"
        subtitle="At zero, your test is submitted for you"
      />
      <ListRow
        icon={CloudCheck}
        title="Answers save as you go"
        subtitle="If you go offline, keep answering and reconnect before time runs out"
      />
      <ListRow
        icon={Scale}
        tone={hasNegativeMarks ? 'warning' : 'neutral'}
        title={hasNegativeMarks ? 'Wrong answers can lose marks' : 'No negative marking'}
        subtitle="A question left blank scores 0"
      />
      {exam.hasPartialMarking && (
        <ListRow
          icon={ListChecks}
          title="Partial marks"
          subtitle="Some of the correct options earn a share, if you pick no wrong one"
        />
      )}
      <ListRow
        icon={BookOpenCheck}
        title="Your score shows straight away"
        subtitle={
          exam.kind === 'practice'
            ? 'So do the answers and solutions'
            : 'Answers and solutions open after the test closes'
        }
      />
    </RowGroup>
  );
}
