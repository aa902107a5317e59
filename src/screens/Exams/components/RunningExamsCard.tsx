import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useExams } from '../../../api/exams';
import { useMonitorSummary } from '../../../api/proctoring';
import type { Schemas } from '../../../api/types';
import { AppText, Button, Column, HeroCard, IconTile, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { FirstExamCard } from './FirstExamCard';

function RunningExamRow({ exam }: { exam: Schemas['ExamResponse'] }) {
  const navigation = useNavigation();
  const { data: summary } = useMonitorSummary(exam.id);
  const { formatDateTime } = useFormatters();
  return (
    <Row gap="md">
      <IconTile icon={exam.proctored ? ShieldCheck : ClipboardList} tone="onDark" />
      <Column gap="xxs" isFlexible>
        <AppText variant="strong" color="onDark" numberOfLines={2}>
          {exam.title}
        </AppText>
        <AppText variant="caption" color="onDarkSecondary">
          {summary
            ? `${summary.writingCount} writing · ${summary.lockedCount} locked`
            : `Closes ${formatDateTime(exam.closesAt)}`}
        </AppText>
      </Column>
      <Button
        label="Monitor"
        accessibilityLabel={`Monitor: ${exam.title}`}
        variant="accent"
        isSmall
        onPress={() => navigation.navigate('LiveMonitor', { examId: exam.id })}
      />
    </Row>
  );
}

/** The teacher's hero card. Practice tests need no supervision, so they are left out. */
export function RunningExamsCard() {
  const { data } = useExams({ status: 'open', limit: 200 });
  const exams = data?.items.filter(exam => exam.kind === 'exam') ?? [];
  if (exams.length === 0) {
    return <FirstExamCard />;
  }
  return (
    <HeroCard isCompact>
      {exams.map(exam => (
        <RunningExamRow key={exam.id} exam={exam} />
      ))}
    </HeroCard>
  );
}
