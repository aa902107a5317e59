import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Card, RichText, Row, TextButton } from '../../../../components';
import { spacing } from '../../../../theme';
import { formatClock, joinDetails } from '../../../../utils/text';
import { getOutcomeBadge, type NumberedQuestion } from '../outcomes';

interface Props {
  question: NumberedQuestion;
  onOpenSolution(): void;
  /** Undefined for staff. */
  onRaiseDoubt?(question: NumberedQuestion): void;
}

export function QuestionResultCard({ question, onOpenSolution, onRaiseDoubt }: Props) {
  const { timeSpentMs, meanTimeMs } = question;
  return (
    <Card gap="sm" style={!onRaiseDoubt && styles.textButtonCard}>
      <Row canWrap justify="space-between">
        <Row>
          <AppText variant="strong">Q{question.number}</AppText>
          <Badge {...getOutcomeBadge(question)} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            formatClock(timeSpentMs / 1000),
            meanTimeMs !== null && `average ${formatClock(meanTimeMs / 1000)}`,
          )}
        </AppText>
      </Row>
      <RichText text={question.text || 'Picture question'} numberOfLines={3} />
      <Row justify="space-between">
        <TextButton label="See solution" onPress={onOpenSolution} />
        {onRaiseDoubt && (
          <Button
            label="Raise doubt"
            accessibilityLabel={`Raise doubt: question ${question.number}`}
            variant="outline"
            isSmall
            onPress={() => onRaiseDoubt(question)}
          />
        )}
      </Row>
    </Card>
  );
}

// A TextButton's touch target supplies the rest of the padding.
const styles = StyleSheet.create({ textButtonCard: { paddingBottom: spacing.xs } });
