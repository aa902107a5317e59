import type { Schemas } from '../../../../api/types';
import { AppText, Badge, Card, Notice, RichText, Row } from '../../../../components';
import { formatClock, joinDetails } from '../../../../utils/text';
import { getDifficultyBadge, getKeyWarning } from '../../analysisText';

interface Props {
  item: Schemas['QuestionAnalysis'];
  onOpen(questionId: string): void;
}

export function QuestionAnalysisCard({ item, onOpen }: Props) {
  const { question, correctCount, blankCount, meanTimeMs } = item;
  const warning = getKeyWarning(item);
  return (
    <Card
      gap="sm"
      borderColor={warning ? 'warningBorder' : 'border'}
      onPress={() => onOpen(question.id)}
    >
      <Row>
        <AppText variant="strong">Q{question.number}</AppText>
        <Badge {...getDifficultyBadge(item)} />
        <AppText variant="caption" color="textSecondary" align="right" isFlexible>
          {joinDetails(
            !question.adjustment && `${correctCount} correct`,
            `${blankCount} blank`,
            meanTimeMs !== null && formatClock(meanTimeMs / 1000),
          )}
        </AppText>
      </Row>
      <RichText text={question.text || 'Picture question'} numberOfLines={2} />
      {warning && <Notice message={warning} />}
    </Card>
  );
}
