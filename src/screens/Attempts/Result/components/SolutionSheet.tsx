import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  OptionRow,
  QuestionCard,
  RichText,
  Row,
  Sheet,
  StatRow,
} from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import { joinDetails } from '../../../../utils/text';
import { getOutcomeBadge, type NumberedQuestion } from '../outcomes';

function MarkedAnswer({ question }: { question: NumberedQuestion }) {
  const answerLabel = useSession().member.role === 'student' ? 'Your answer' : 'Student’s answer';
  if (question.type === 'numeric') {
    return (
      <Card>
        <StatRow
          stats={[
            { label: answerLabel, value: question.values[0] ?? '–' },
            { label: 'Correct answer', value: question.correct.join(' or ') },
          ]}
        />
      </Card>
    );
  }
  return (
    <Column gap="sm">
      {question.options.map((option, index) => {
        const isCorrect = question.correct.includes(option.id);
        const isPicked = question.values.includes(option.id);
        const incorrectAppearance = isPicked ? 'wrong' : 'plain';
        return (
          <OptionRow
            key={option.id}
            option={option}
            index={index}
            isMultiple={question.type === 'multi'}
            appearance={isCorrect ? 'correct' : incorrectAppearance}
            note={joinDetails(isPicked && answerLabel, isCorrect && 'Correct answer')}
          />
        );
      })}
    </Column>
  );
}

interface Props {
  question: NumberedQuestion;
  /** Undefined for staff. */
  onRaiseDoubt?(question: NumberedQuestion): void;
  onClose(): void;
}

export function SolutionSheet({ question, onRaiseDoubt, onClose }: Props) {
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
      <MarkedAnswer question={question} />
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
