import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useAssignedExams } from '../../../api/attempts';
import type { Schemas } from '../../../api/types';
import {
  AppText,
  Button,
  Column,
  ExamBadges,
  HeroCard,
  HeroHeading,
  ListRow,
  RowGroup,
  SectionPlaceholder,
  StaleDataNotice,
} from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeFirst, formatCount, joinDetails } from '../../../utils/text';
import { findUnfinishedAttempt, useExamNavigation } from '../hooks/useExamNavigation';

function ExamHero({ exam }: { exam: Schemas['AssignedExam'] }) {
  const openExam = useExamNavigation();
  const { formatDateTime, formatDay, formatTime } = useFormatters();
  const isOpen = exam.status === 'open';
  const closingDay = formatDay(exam.closesAt);
  const windowLabel = isOpen
    ? `Open until ${closingDay === 'today' ? formatTime(exam.closesAt) : closingDay}`
    : capitalizeFirst(formatDateTime(exam.opensAt));
  const isUnfinished = findUnfinishedAttempt(exam) !== undefined;
  const startLabel = isOpen ? 'Start test' : 'See details';

  return (
    <HeroCard>
      <ExamBadges
        exam={exam}
        statusBadge={{ label: isUnfinished ? 'In progress' : windowLabel, tone: 'accent' }}
        isOnDark
      />
      <Column gap="xs">
        <AppText variant="title" color="onDark" numberOfLines={3}>
          {exam.title}
        </AppText>
        <AppText color="onDarkSecondary">
          {joinDetails(
            formatCount(exam.questionCount, 'question'),
            `${exam.durationMin} min`,
            !isUnfinished && `${formatCount(exam.attemptsLeft, 'attempt')} left`,
          )}
        </AppText>
      </Column>
      <Button
        label={isUnfinished ? 'Resume test' : startLabel}
        variant="accent"
        onPress={() => openExam(exam)}
      />
    </HeroCard>
  );
}

function NoExamsHero() {
  const navigation = useNavigation();
  const hasBatch = useSession().member.batchIds.length > 0;
  return (
    <HeroCard>
      <HeroHeading
        title="No tests today"
        message={
          hasBatch
            ? 'When a teacher sets one for your batch, it appears here.'
            : 'You’re not in a batch yet. Ask the office to add you to one.'
        }
      />
      {hasBatch ? (
        <Button
          label="See your lectures"
          variant="accent"
          onPress={() => navigation.navigate('Tabs', { screen: 'StudentContent' })}
        />
      ) : (
        <Button
          label="Contact institute"
          variant="accent"
          onPress={() => navigation.navigate('ContactInstitute')}
        />
      )}
    </HeroCard>
  );
}

/** The student's highest-priority exam as the hero card, and a link to today's others. */
export function TodayExamsSection() {
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const available = useAssignedExams('available');
  const upcoming = useAssignedExams('upcoming');
  const error = available.error ?? upcoming.error;
  const refetchExams = () => Promise.all([available.refetch(), upcoming.refetch()]);

  if (!available.data || !upcoming.data) {
    return (
      <SectionPlaceholder
        errorTitle="Couldn’t load your tests."
        error={error}
        onRetry={refetchExams}
        skeleton="detail"
        itemCount={0}
      />
    );
  }

  const todayExams = [
    ...available.data.items,
    ...upcoming.data.items.filter(exam => formatDay(exam.opensAt) === 'today'),
  ];
  const featuredExam =
    todayExams.find(findUnfinishedAttempt) ??
    todayExams.find(exam => exam.kind === 'exam') ??
    todayExams[0] ??
    upcoming.data.items[0];
  const otherExams = todayExams.filter(exam => exam !== featuredExam);

  return (
    <>
      {error && <StaleDataNotice onRetry={refetchExams} />}
      {featuredExam ? <ExamHero exam={featuredExam} /> : <NoExamsHero />}
      {otherExams.length > 0 && (
        <RowGroup>
          <ListRow
            icon={ClipboardList}
            tone="info"
            title={`${formatCount(otherExams.length, 'more test')} today`}
            subtitle={joinDetails(...otherExams.slice(0, 3).map(exam => exam.title))}
            onPress={() => navigation.navigate('Tabs', { screen: 'StudentExams' })}
          />
        </RowGroup>
      )}
    </>
  );
}
