import {
  AppText,
  Badge,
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

export function SolutionSheet({
  question,
  onClose,
}: {
  question: NumberedQuestion;
  onClose(): void;
}) {
  return (
    <Sheet title={`Question ${question.number}`} onClose={onClose}>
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
