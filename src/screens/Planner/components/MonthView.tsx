import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { ListRow, RowGroup, SectionHeader } from '../../../components';
import { usePlannerPeriod } from '../hooks/usePlannerPeriod';
import { formatDayPattern, getMonthPeriod } from '../periods';
import { MonthCalendar } from './MonthCalendar';
import { PeriodCard } from './PeriodCard';
import { PlannedExamRows } from './PlannedExamRows';
import { PlannerQueryState } from './PlannerQueryState';

export function MonthView({ today, batchId }: { today: string; batchId?: string }) {
  // Undefined follows `today` past midnight.
  const [chosenDay, setChosenDay] = useState<string>();
  const selectedDay = chosenDay ?? today;
  const month = getMonthPeriod(selectedDay);
  const currentMonth = getMonthPeriod(today);
  const { query, allExams, openingExams, createExam } = usePlannerPeriod(month, batchId);

  const isToday = selectedDay === today;
  const canCreate = selectedDay >= today;
  const isCurrentMonth = month.startsOn === currentMonth.startsOn;
  const monthExams = isCurrentMonth
    ? allExams.filter(exam => exam.opensOn >= month.startsOn || exam.status === 'open')
    : openingExams;

  /** An exam appears on the day it opens and, while it is open, on today. */
  function listDayExams(dayKey: string) {
    return monthExams.filter(
      exam => exam.opensOn === dayKey || (dayKey === today && exam.status === 'open'),
    );
  }

  function moveMonth(offset: number) {
    const { startsOn } = getMonthPeriod(selectedDay, offset);
    setChosenDay(startsOn === currentMonth.startsOn ? undefined : startsOn);
  }

  const dayExams = listDayExams(selectedDay);
  return (
    <>
      <PeriodCard
        unit="month"
        title={formatDayPattern(selectedDay, 'MMMM yyyy')}
        exams={monthExams}
        onMove={moveMonth}
        onReset={isCurrentMonth ? undefined : () => setChosenDay(undefined)}
      >
        <MonthCalendar
          listDayExams={listDayExams}
          today={today}
          selectedDay={selectedDay}
          onSelectDay={setChosenDay}
        />
      </PeriodCard>
      <SectionHeader
        title={isToday ? 'Today’s tests' : formatDayPattern(selectedDay, 'EEEE d MMMM')}
        action={
          canCreate ? { label: 'Add a test', onPress: () => createExam(selectedDay) } : undefined
        }
      />
      <PlannerQueryState query={query} />
      {dayExams.length > 0 && <PlannedExamRows key={selectedDay} exams={dayExams} />}
      {query.data && dayExams.length === 0 && (
        <RowGroup>
          <ListRow
            icon={CalendarDays}
            title={canCreate ? 'Nothing yet' : 'No tests'}
            subtitle={canCreate ? 'Plan a test for this day.' : 'None opened on this day.'}
            onPress={canCreate ? () => createExam(selectedDay) : undefined}
          />
        </RowGroup>
      )}
    </>
  );
}
