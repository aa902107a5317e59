import type { Schemas } from '../../api/types';
import { formatSignedMarks } from '../../utils/text';
import { Badge } from '../atoms/Badge';
import { Card } from '../atoms/Card';
import { Row } from '../atoms/Layout';
import { RichText } from '../atoms/RichText';
import { RemoteImage } from '../molecules/RemoteImage';

const QUESTION_TYPE_LABELS: Record<Schemas['QuestionType'], string> = {
  single: 'One correct',
  multi: 'One or more correct',
  numeric: 'Number answer',
};

type QuestionSummary = Pick<Schemas['StudentQuestion'], 'type' | 'marks' | 'negative'>;

export function QuestionBadges({
  question,
  subjectName,
}: {
  question: QuestionSummary;
  subjectName?: string;
}) {
  return (
    <Row align="flex-start" gap="xs">
      <Row canWrap gap="xs" isFlexible>
        {subjectName ? <Badge label={subjectName} tone="info" /> : null}
        <Badge label={QUESTION_TYPE_LABELS[question.type]} />
      </Row>
      <Badge label={formatSignedMarks(question.marks)} tone="success" />
      {question.negative > 0 && (
        <Badge label={formatSignedMarks(-question.negative)} tone="danger" />
      )}
    </Row>
  );
}

export function QuestionCard({ question }: { question: Schemas['StudentQuestion'] }) {
  return (
    <Card testID="question-card">
      <QuestionBadges question={question} subjectName={question.subjectName} />
      <RichText text={question.text} variant="question" />
      {question.imageUrl && (
        <RemoteImage url={question.imageUrl} label="Picture for this question" />
      )}
    </Card>
  );
}
