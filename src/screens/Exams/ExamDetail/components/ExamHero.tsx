import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../../api/types';
import { Button, ExamBadges, HeroCard, HeroHeading, StatRow } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { capitalizeFirst, selectPlural } from '../../../../utils/text';

export function ExamHero({ exam }: { exam: Schemas['ExamResponse'] }) {
  const navigation = useNavigation();
  const isOpen = exam.status === 'open';
  const { formatWindow } = useFormatters();
  return (
    <HeroCard>
      <ExamBadges exam={exam} isOnDark />
      <HeroHeading
        title={exam.title}
        message={capitalizeFirst(formatWindow(exam.opensAt, exam.closesAt))}
      />
      <StatRow
        isOnDark
        stats={[
          {
            label: selectPlural(exam.questionIds.length, 'Question'),
            value: exam.questionIds.length,
          },
          { label: selectPlural(exam.durationMin, 'Minute'), value: exam.durationMin },
          { label: `${selectPlural(exam.maxAttempts, 'Attempt')} each`, value: exam.maxAttempts },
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
