import {
  AnswerKey,
  AppText,
  Badge,
  Button,
  Card,
  QuestionCard,
  RichText,
  Row,
  Sheet,
} from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import { getOutcomeBadge, type NumberedQuestion } from '../outcomes';

interface Props {
  question: NumberedQuestion;
  /** Undefined for staff. */
  onRaiseDoubt?(question: NumberedQuestion): void;
  onClose(): void;
}

export function SolutionSheet({ question, onRaiseDoubt, onClose }: Props) {
  const answerLabel = useSession().member.role === 'student' ? 'Your answer' : 'Student’s answer';
  return (
    <Sheet
      title={`Question ${question.number}`}
      footer={
        onRaiseDoubt && (
          <Button label="Raise doubt" variant="outline" onPress={() => onRaiseDoubt(question)} />
        )
      }
      onClose={onClose}
    >
      <Row>
        <Badge {...getOutcomeBadge(question)} />
      </Row>
      <QuestionCard question={question} />
      <AnswerKey question={question} answer={{ label: answerLabel, values: question.values }} />
      {question.explanation !== '' && (
        <Card gap="xs">
          <AppText variant="strong" role="heading">
            Explanation
          </AppText>
          <RichText text={question.explanation} />
        </Card>
      )}
    </Sheet>
  );
}
