import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { AppText, Row, Touchable } from '../../../components';
import { createRequiredContext } from '../../../context/createRequiredContext';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { DatedExam } from '../hooks/usePlannerPeriod';
import { formatDayPattern, getMonthPeriod } from '../periods';
import { summarizeStatuses } from '../statusStyles';
import { StatusMark } from './StatusMark';

const MONDAY = 1;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

interface Props {
  listDayExams(dayKey: string): DatedExam[];
  /** Today at the institute. The library's own "today" follows the phone's time zone. */
  today: string;
  selectedDay: string;
  onSelectDay(dayKey: string): void;
}

// The library passes only its own props to a day component.
const [CalendarContext, useCalendarProps] = createRequiredContext<Props>('CalendarContext');

function WeekdayHeader() {
  return (
    <Row aria-hidden gap="none" style={styles.header}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText key={index} variant="caption" color="textSecondary" align="center" isFlexible>
          {initial}
        </AppText>
      ))}
    </Row>
  );
}

function DayCell({ date }: { date?: DateData }) {
  const { listDayExams, today, selectedDay, onSelectDay } = useCalendarProps();
  if (!date) {
    return null;
  }
  const dayKey = date.dateString;
  const isSelected = dayKey === selectedDay;
  const summaries = summarizeStatuses(listDayExams(dayKey));
  const labels = [formatDayPattern(dayKey, 'EEEE d MMMM'), ...summaries.map(({ label }) => label)];

  return (
    <Touchable
      aria-label={labels.join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelectDay(dayKey)}
      style={[styles.day, dayKey === today && styles.today, isSelected && styles.selectedDay]}
    >
      <AppText variant="label" color={isSelected ? 'onDark' : 'text'} isTabular>
        {date.day}
      </AppText>
      <Row style={styles.marks}>
        {summaries.map(({ status }) => (
          <StatusMark key={status} status={status} isOnDark={isSelected} />
        ))}
      </Row>
    </Touchable>
  );
}

export function MonthCalendar(props: Props) {
  const { startsOn } = getMonthPeriod(props.selectedDay);
  return (
    <CalendarContext value={props}>
      {/* The library reads `current` only when it mounts. */}
      <Calendar
        key={startsOn}
        current={startsOn}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={THEME}
        style={styles.calendar}
      />
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { paddingBottom: spacing.xs },
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.selectedFill },
  selectedDay: { backgroundColor: colors.primary },
  marks: { height: 12, gap: 3 },
});
