import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../../api/types';
import { ListRow, RowGroup, SectionHeader } from '../../../../components';
import { formatMarks } from '../../../../utils/text';

export function AttemptHistory({ exam }: { exam: Schemas['AssignedExam'] }) {
  const navigation = useNavigation();
  const gradedAttempts = exam.attempts.filter(attempt => attempt.score !== null);
  if (gradedAttempts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Your earlier attempts" />
      <RowGroup>
        {gradedAttempts.map(({ id, number, score }) => (
          <ListRow
            key={id}
            title={`Attempt ${number}`}
            subtitle={`Scored ${formatMarks(score ?? 0)} of ${exam.maxScore}`}
            onPress={() => navigation.navigate('Result', { attemptId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
