import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText, Card, IconButton, Row, TextButton, TitleBlock } from '../../../components';
import { radii, spacing, tones } from '../../../theme';
import { STATUS_STYLES, summarizeStatuses } from '../statusStyles';
import { StatusMark } from './StatusMark';

interface Props {
  unit: 'month' | 'semester';
  title: string;
  subtitle?: string;
  exams: Schemas['PlannedExam'][];
  onMove(offset: number): void;
  /** Returns to the current period. Undefined while that one is shown. */
  onReset?(): void;
}

function LegendItem({ status, label }: { status: Schemas['ExamStatus']; label: string }) {
  const { fill, text } = tones[STATUS_STYLES[status].tone];
  return (
    <Row style={[styles.legendItem, { backgroundColor: fill }]}>
      <StatusMark status={status} />
      <AppText variant="badge" style={{ color: text }}>
        {label}
      </AppText>
    </Row>
  );
}

/** A month or semester, with the buttons that change it and the count of each status. */
export function PeriodCard({
  unit,
  title,
  subtitle,
  exams,
  onMove,
  onReset,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Card gap="sm" padding="md">
      <Row gap="xs" style={styles.header}>
        <TitleBlock title={title} caption={subtitle} variant="heading" role="heading" />
        {onReset && <TextButton label="Today" onPress={onReset} />}
        <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onMove(-1)} />
        <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => onMove(1)} />
      </Row>
      {children}
      {exams.length > 0 && (
        <Row gap="xs" canWrap>
          {summarizeStatuses(exams).map(summary => (
            <LegendItem key={summary.status} {...summary} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs },
  legendItem: {
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
