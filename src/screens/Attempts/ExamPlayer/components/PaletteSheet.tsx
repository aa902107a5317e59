import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText, Button, Row, Sheet, Touchable, useSheetScrollView } from '../../../../components';
import { colors, radii, spacing, type ColorName } from '../../../../theme';
import { countStatuses, listQuestionStatuses, type QuestionStatus } from '../questionStatus';
import type { PlayerViewProps } from '../types';
import { OfflineNotice } from './SaveStatus';

/** The rows that stay visible above the current question when the palette opens. */
const PRECEDING_ROW_COUNT = 3;

const STATUSES: Record<QuestionStatus, { label: string; textColor: ColorName }> = {
  answered: { label: 'Answered', textColor: 'onDark' },
  review: { label: 'For review', textColor: 'onDark' },
  unanswered: { label: 'Not answered', textColor: 'danger' },
  answeredReview: { label: 'Answered, for review', textColor: 'onDark' },
  unseen: { label: 'Not seen', textColor: 'textSecondary' },
};

function Legend({ statuses }: { statuses: QuestionStatus[] }) {
  return (
    <Row canWrap gap="none">
      {(Object.keys(STATUSES) as QuestionStatus[]).map(status => (
        <Row key={status} style={styles.legendItem}>
          <View style={[styles.swatch, statusStyles[status]]}>
            {status === 'answeredReview' && <View style={[styles.dot, styles.smallDot]} />}
          </View>
          <AppText variant="caption" isFlexible>
            {STATUSES[status].label} · {countStatuses(statuses, status)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

interface GridProps {
  statuses: QuestionStatus[];
  currentIndex: number;
  onSelect(questionIndex: number): void;
}

function QuestionGrid({ statuses, currentIndex, onSelect }: GridProps) {
  const scrollView = useSheetScrollView();

  function scrollToCell({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const y = Math.max(layout.y - PRECEDING_ROW_COUNT * layout.height, 0);
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <Row canWrap gap="none" style={styles.grid}>
      {statuses.map((status, index) => (
        <Touchable
          key={index}
          aria-label={`Question ${index + 1}: ${STATUSES[status].label}`}
          aria-selected={index === currentIndex}
          onLayout={index === currentIndex ? scrollToCell : undefined}
          onPress={() => onSelect(index)}
          style={[styles.cell, index === currentIndex && styles.currentCell]}
        >
          <View style={[styles.tile, statusStyles[status]]}>
            <AppText variant="strong" color={STATUSES[status].textColor}>
              {index + 1}
            </AppText>
            {status === 'answeredReview' && <View style={styles.dot} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

interface Props extends PlayerViewProps {
  onSelect(questionIndex: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function PaletteSheet({ session, state, onSelect, onSubmit, onClose }: Props) {
  const statuses = listQuestionStatuses(session.paper, state.progress);
  return (
    <Sheet
      title="Questions"
      onClose={onClose}
      footer={
        <>
          <Legend statuses={statuses} />
          <Button label="Submit test" onPress={onSubmit} />
        </>
      }
    >
      <OfflineNotice state={state} />
      <QuestionGrid
        statuses={statuses}
        currentIndex={state.progress.questionIndex}
        onSelect={onSelect}
      />
    </Sheet>
  );
}

// Each status differs in shape or outline as well as in colour.
const statusStyles = StyleSheet.create({
  answered: { backgroundColor: colors.success },
  review: { borderRadius: radii.pill, backgroundColor: colors.review },
  unanswered: { borderWidth: 1, borderColor: colors.danger },
  answeredReview: { borderRadius: radii.pill, backgroundColor: colors.review },
  unseen: { backgroundColor: colors.fill },
});

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.xs },
  cell: {
    width: '16.66%',
    padding: 3,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  currentCell: { borderColor: colors.text },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  smallDot: { width: 10, height: 10 },
  legendItem: { width: '50%', paddingTop: spacing.sm },
  swatch: { width: 18, height: 18, borderRadius: 5 },
});
