import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button, Card, ProgressBar, Row, Touchable } from '../../../../components';
import { FlagBadges } from '../../components/FlagBadges';
import { StudentStatus } from '../../components/StudentStatus';
import { ROW_FILTERS, type MonitorRow } from '../../monitorRows';

interface Props {
  row: MonitorRow;
  questionCount: number;
  onReadmit(row: MonitorRow): void;
}

function StudentCard({ row, questionCount, onReadmit }: Props) {
  const navigation = useNavigation();
  const { attemptId } = row;
  const isLocked = ROW_FILTERS.Locked(row);
  const status = <StudentStatus row={row} questionCount={questionCount} />;
  return (
    <Card padding="md" gap="sm" borderColor={isLocked ? 'dangerBorder' : 'border'}>
      {attemptId ? (
        <Touchable hitSlop={12} onPress={() => navigation.navigate('ProctorReport', { attemptId })}>
          {status}
        </Touchable>
      ) : (
        status
      )}
      {ROW_FILTERS.Flagged(row) && (
        <Row>
          <FlagBadges row={row} />
          {isLocked && (
            <Button
              label="Readmit"
              accessibilityLabel={`Readmit ${row.name}`}
              isSmall
              onPress={() => onReadmit(row)}
            />
          )}
        </Row>
      )}
      {ROW_FILTERS.Writing(row) && (
        <ProgressBar ratio={row.answeredCount / questionCount} label="Questions answered" />
      )}
    </Card>
  );
}

/** Memoised, so that an update renders only the rows that it changes. */
export const MonitorCard = memo(StudentCard);
