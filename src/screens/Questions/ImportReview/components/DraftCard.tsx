import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useSubjects } from '../../../../api/institute';
import type { Draft, DraftChanges } from '../../../../api/questionImports';
import {
  AppText,
  Badge,
  Card,
  Column,
  Row,
  SelectionMark,
  TextButton,
  Touchable,
  type BadgeProps,
} from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { sizes, spacing } from '../../../../theme';
import { formatSignedMarks, joinDetails } from '../../../../utils/text';
import { getDraftAdvice, getDraftTitle, WARNING_TEXTS } from '../draftLabels';
import { DraftContent } from './DraftContent';
import { DraftControls } from './DraftControls';

function getStatusBadge({ questionId, warnings: [warning] }: Draft): BadgeProps {
  if (questionId) {
    return { label: 'Added', tone: 'info', icon: Check };
  }
  return warning
    ? { label: WARNING_TEXTS[warning].label, tone: 'warning', icon: TriangleAlert }
    : { label: 'Ready', tone: 'success' };
}

interface Props {
  draft: Draft;
  isExpanded: boolean;
  onToggleExpanded(): void;
  onChange(changes: DraftChanges): void;
  onEdit(): void;
}

export function DraftCard({ draft, isExpanded, onToggleExpanded, onChange, onEdit }: Props) {
  const subject = useSubjects().data?.find(({ id }) => id === draft.subjectId);
  const { showToast } = useFeedback();
  const isPending = draft.questionId === null;
  const advice = isPending && getDraftAdvice(draft);
  const position = draft.id + 1;

  function toggleSelection() {
    if (draft.errorCode) {
      showToast(
        draft.correct.length > 0 ? 'Edit this question first.' : 'Give its answer first.',
        'error',
      );
    } else {
      onChange({ isSelected: !draft.isSelected });
    }
  }

  return (
    <Card
      testID="draft-card"
      padding="none"
      borderColor={isPending && draft.warnings.length > 0 ? 'warningBorder' : 'border'}
    >
      <Column gap="sm" style={styles.content}>
        <Touchable
          role="checkbox"
          aria-checked={draft.isSelected}
          disabled={!isPending}
          onPress={toggleSelection}
          style={styles.heading}
        >
          {isPending && <SelectionMark isSelected={draft.isSelected} />}
          <AppText variant="strong" isFlexible>
            {getDraftTitle(draft)}
          </AppText>
          <Badge {...getStatusBadge(draft)} />
        </Touchable>
        {advice ? (
          <AppText variant="caption" color="warning">
            {advice}
          </AppText>
        ) : null}
        <DraftContent draft={draft} showsAnswer={!isExpanded} />
        {isExpanded && <DraftControls draft={draft} onChange={onChange} />}
        <Row gap="md" style={styles.footer}>
          <AppText variant="caption" color="textSecondary" isFlexible>
            {joinDetails(
              position !== draft.number && `No. ${position}`,
              subject?.name,
              draft.topic,
              `${formatSignedMarks(draft.marks)} / ${formatSignedMarks(-draft.negative)}`,
            )}
          </AppText>
          {isPending && (
            <TextButton label={isExpanded ? 'Less' : 'More'} onPress={onToggleExpanded} />
          )}
          {isPending && <TextButton label="Edit" onPress={onEdit} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  heading: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  footer: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginRight: -spacing.lg },
});
