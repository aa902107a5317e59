import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../../api/types';
import { AppText, Button, Column, ExamBadges, HeroCard, StatRow } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { capitalizeFirst } from '../../../../utils/text';

export function ExamHero({ exam }: { exam: Schemas['ExamResponse'] }) {
  const navigation = useNavigation();
  const isOpen = exam.status === 'open';
  const { formatWindow } = useFormatters();
  return (
    <HeroCard>
      <ExamBadges exam={exam} isOnDark />
      <Column gap="xs">
        <AppText variant="title" color="onDark">
          {exam.title}
        </AppText>
        <AppText color="onDarkSecondary">
          {capitalizeFirst(formatWindow(exam.opensAt, exam.closesAt))}
        </AppText>
      </Column>
      <StatRow
        isOnDark
        stats={[
          { label: 'Questions', value: exam.questionIds.length },
          { label: 'Minutes', value: exam.durationMin },
          { label: 'Attempts each', value: exam.maxAttempts },
        ]}
      />
      {(isOpen || exam.hasAttempts) && (
        <Button
          label={isOpen ? 'Live monitor' : 'Students and flags'}
          variant={isOpen ? 'accent' : 'onDark'}
          onPress={() => navigation.navigate('LiveMonitor', { examId: exam.id })}
        />
      )}
    </HeroCard>
  );
}
