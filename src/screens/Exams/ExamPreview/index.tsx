import { useState } from 'react';
import { useExamPreview } from '../../../api/exams';
import {
  AnswerInput,
  Badge,
  Button,
  Header,
  QueryView,
  QuestionCard,
  Row,
  Screen,
  ScrollBody,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount, joinDetails } from '../../../utils/text';

export function ExamPreviewScreen({ navigation, route }: ScreenProps<'ExamPreview'>) {
  const preview = useExamPreview(route.params.paper);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<Record<string, string[]>>({});
  const questions = preview.data?.questions ?? [];
  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;

  return (
    <Screen
      header={
        <Header
          title={question ? `Question ${questionIndex + 1} of ${questions.length}` : 'Preview'}
          subtitle={joinDetails(
            route.params.title,
            preview.data && formatCount(preview.data.maxScore, 'mark'),
          )}
          actions={question && <Badge label="Preview" tone="accent" />}
          isDark
        />
      }
      footer={
        question && (
          <Row>
            <Button
              label="Previous"
              variant="outline"
              isDisabled={questionIndex === 0}
              isFlexible
              onPress={() => setQuestionIndex(questionIndex - 1)}
            />
            <Button
              label={isLastQuestion ? 'Close preview' : 'Next'}
              isFlexible
              onPress={
                isLastQuestion ? navigation.goBack : () => setQuestionIndex(questionIndex + 1)
              }
            />
          </Row>
        )
      }
    >
      <ScrollBody key={questionIndex}>
        <QueryView query={preview} skeleton="rows">
          {() =>
            question && (
              <>
                <QuestionCard question={question} />
                <AnswerInput
                  question={question}
                  values={answers[question.id] ?? []}
                  onChange={values => setAnswers({ ...answers, [question.id]: values })}
                />
              </>
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
