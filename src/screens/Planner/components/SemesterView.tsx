import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { Fragment, useState } from 'react';
import type { Schemas } from '../../../api/types';
import { Button, EmptyState, SectionHeader } from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { usePlannerPeriod } from '../hooks/usePlannerPeriod';
import { formatDayPattern, getMonthPeriod, getSemester, type Period } from '../periods';
import { PeriodCard } from './PeriodCard';
import { PlannedExamRows } from './PlannedExamRows';
import { PlannerQueryState } from './PlannerQueryState';
import { TermSheet } from './TermSheet';

interface Props {
  today: string;
  batches: Schemas['BatchResponse'][];
  batchId?: string;
}

function formatPeriod({ startsOn, endsOn }: Period, pattern: string): string {
  return `${formatDayPattern(startsOn, pattern)} – ${formatDayPattern(endsOn, pattern)}`;
}

export function SemesterView({ today, batches, batchId }: Props) {
  const isManagement = useSession().member.role === 'management';
  const [offset, setOffset] = useState(0);
  const [isEditingTerm, setIsEditingTerm] = useState(false);
  const batch = batches.find(({ id }) => id === batchId);
  const semester = getSemester(batch ? [batch] : batches, today, offset);
  const { query, openingExams, createExam } = usePlannerPeriod(semester, batchId);
  const monthKeys = [...new Set(openingExams.map(exam => exam.opensOn.slice(0, 7)))];

  const buildCreateAction = ({ startsOn, endsOn }: Period) =>
    endsOn >= today ? { label: 'Add a test', onPress: () => createExam(startsOn) } : undefined;

  return (
    <>
      <PeriodCard
        unit="semester"
        title={semester.name ?? formatPeriod(semester, 'MMM')}
        subtitle={formatPeriod(semester, 'd MMM yyyy')}
        exams={openingExams}
        onMove={step => setOffset(offset + step)}
        onReset={offset === 0 ? undefined : () => setOffset(0)}
      >
        {batch && isManagement && (
          <Button
            label="Set term dates"
            icon={CalendarRange}
            variant="outline"
            isSmall
            onPress={() => setIsEditingTerm(true)}
          />
        )}
      </PeriodCard>
      <PlannerQueryState query={query} />
      {monthKeys.map(monthKey => (
        <Fragment key={monthKey}>
          <SectionHeader
            title={formatDayPattern(`${monthKey}-01`, 'MMMM yyyy')}
            action={buildCreateAction(getMonthPeriod(`${monthKey}-01`))}
          />
          <PlannedExamRows exams={openingExams.filter(exam => exam.opensOn.startsWith(monthKey))} />
        </Fragment>
      ))}
      {query.data && openingExams.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          message="No tests open between these dates."
          action={buildCreateAction(semester)}
        />
      )}
      {batch && isEditingTerm && (
        <TermSheet batch={batch} onClose={() => setIsEditingTerm(false)} />
      )}
    </>
  );
}
