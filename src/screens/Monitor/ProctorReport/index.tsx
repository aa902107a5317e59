import { useState } from 'react';
import { useProctorReport } from '../../../api/proctoring';
import { Button, Card, Header, QueryView, Row, Screen, ScrollBody } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { FlagBadges } from '../components/FlagBadges';
import { ReadmitSheet } from '../components/ReadmitSheet';
import { StudentStatus } from '../components/StudentStatus';
import { ROW_FILTERS } from '../monitorRows';
import { IdentityCard } from './components/IdentityCard';
import { Timeline } from './components/Timeline';

export function ProctorReportScreen({ navigation, route }: ScreenProps<'ProctorReport'>) {
  const { attemptId } = route.params;
  const reportQuery = useProctorReport(attemptId);
  const [isReadmitting, setIsReadmitting] = useState(false);
  const { data } = reportQuery;

  return (
    <Screen
      header={<Header title={data?.student.name ?? 'Student'} subtitle={data?.exam.title} isDark />}
      footer={
        data && (
          <Row>
            {ROW_FILTERS.Submitted(data.student) && (
              <Button
                label="See result"
                variant="outline"
                isFlexible
                onPress={() => navigation.navigate('Result', { attemptId })}
              />
            )}
            {(!data.isReleased || ROW_FILTERS.Locked(data.student)) && (
              <Button label="Readmit" isFlexible onPress={() => setIsReadmitting(true)} />
            )}
          </Row>
        )
      }
    >
      <ScrollBody onRefresh={reportQuery.refetch}>
        <QueryView query={reportQuery} skeleton="rows">
          {report => (
            <>
              <Card padding="md" gap="sm">
                <StudentStatus row={report.student} questionCount={report.questionCount} />
                {ROW_FILTERS.Flagged(report.student) && (
                  <Row>
                    <FlagBadges row={report.student} />
                  </Row>
                )}
              </Card>
              {report.exam.proctored && <IdentityCard attemptId={attemptId} report={report} />}
              <Timeline report={report} />
            </>
          )}
        </QueryView>
      </ScrollBody>
      {data && isReadmitting && (
        <ReadmitSheet
          row={data.student}
          attemptId={attemptId}
          isReleased={data.isReleased}
          onClose={() => setIsReadmitting(false)}
        />
      )}
    </Screen>
  );
}
