import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { Schemas } from '../../../../api/types';
import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  ExamBadges,
  Icon,
  Row,
  type Action,
  type BadgeProps,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServerNow } from '../../../../hooks/useServerNow';
import {
  capitalizeFirst,
  formatCount,
  formatMarks,
  formatTimeSpan,
  joinDetails,
  preventUnitBreaks,
} from '../../../../utils/text';
import { findUnfinishedAttempt, useExamNavigation } from '../../hooks/useExamNavigation';

interface Props {
  exam: Schemas['AssignedExam'];
  tab: Schemas['AssignmentTab'];
}

interface CardContent {
  badge?: BadgeProps;
  subtitle: string;
  timing: string;
  action?: Action & { variant: 'primary' | 'soft' | 'outline' };
}

function useCardContent({ exam, tab }: Props): CardContent {
  const navigation = useNavigation();
  const openExam = useExamNavigation();
  const { formatWindow } = useFormatters();
  const now = useServerNow();
  const onPress = () => openExam(exam);
  const schedule = {
    subtitle: capitalizeFirst(formatWindow(exam.opensAt, exam.closesAt)),
    timing: joinDetails(
      `${exam.durationMin} min`,
      exam.status !== 'closed' && `${formatCount(exam.attemptsLeft, 'attempt')} left`,
    ),
  };

  if (tab === 'upcoming') {
    return { ...schedule, action: { label: 'Details', variant: 'outline', onPress } };
  }
  if (tab === 'completed') {
    const graded = exam.attempts.find(attempt => attempt.score !== null);
    if (!graded) {
      return { ...schedule, badge: { label: 'Missed', tone: 'danger' } };
    }
    return {
      ...schedule,
      badge: {
        label: `Scored ${formatMarks(graded.score ?? 0)} of ${exam.maxScore}`,
        tone: 'accent',
      },
      action: {
        label: 'Result',
        variant: 'outline',
        onPress: () => navigation.navigate('Result', { attemptId: graded.id }),
      },
    };
  }
  const unfinished = findUnfinishedAttempt(exam);
  if (!unfinished) {
    return { ...schedule, action: { label: 'Start', variant: 'soft', onPress } };
  }
  const isLocked = unfinished.status === 'locked';
  return {
    badge: isLocked
      ? { label: 'Locked', tone: 'danger' }
      : { label: 'In progress', tone: 'warning' },
    subtitle: `${unfinished.answeredCount} of ${exam.questionCount} answered`,
    timing: isLocked
      ? 'Your clock is stopped'
      : `${formatTimeSpan(Date.parse(unfinished.deadline) - now)} left`,
    action: { label: 'Resume', variant: 'primary', onPress },
  };
}

export function AssignedExamCard({ exam, tab }: Props) {
  const { badge, subtitle, timing, action } = useCardContent({ exam, tab });
  return (
    <Card>
      <ExamBadges exam={exam} statusBadge={badge} />
      <Column gap="xxs">
        <AppText variant="heading">{exam.title}</AppText>
        <AppText color="textSecondary">{preventUnitBreaks(subtitle)}</AppText>
      </Column>
      <Divider />
      <Row>
        <Icon icon={Clock} color="textSecondary" size={16} />
        <AppText color="textSecondary" isFlexible>
          {timing}
        </AppText>
        {action && (
          <Button {...action} accessibilityLabel={`${action.label}: ${exam.title}`} isSmall />
        )}
      </Row>
    </Card>
  );
}
