import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useEffect, useMemo, useState } from 'react';
import { useImagePrefetch } from '../../../../api/images';
import {
  AnswerInput,
  Button,
  IconButton,
  QuestionCard,
  Row,
  Screen,
  ScrollBody,
  TextButton,
} from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import type { Paper } from '../../../../modules/answerQueue/progress';
import { useLeavePrompt } from '../hooks/useLeavePrompt';
import { useOfflineReports } from '../hooks/useOfflineReports';
import { useSubmitConfirmation } from '../hooks/useSubmitConfirmation';
import type { PlayerViewProps } from '../types';
import { PaletteSheet } from './PaletteSheet';
import { PlayerHeader } from './PlayerHeader';

function listImageUrls({ questions }: Paper): string[] {
  return questions
    .flatMap(question => [question, ...question.options])
    .flatMap(({ imageUrl }) => imageUrl ?? []);
}

export function AnsweringView({ session, state }: PlayerViewProps) {
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const confirmSubmit = useSubmitConfirmation(session);
  useLeavePrompt(session);
  useOfflineReports(session);
  useImagePrefetch(useMemo(() => listImageUrls(session.paper), [session]));
  useEffect(() => {
    session.openQuestion(session.progress.questionIndex);
    return () => session.closeQuestion();
  }, [session]);

  const { questions } = session.paper;
  const { questionIndex, answers } = state.progress;
  const question = questions[questionIndex]!;
  const { values = [], markedForReview = false } = answers[question.id] ?? {};
  const isLastQuestion = questionIndex === questions.length - 1;
  useAnnouncement(`Question ${questionIndex + 1} of ${questions.length}`);

  function openQuestion(index: number) {
    setIsPaletteOpen(false);
    session.openQuestion(index);
  }

  return (
    <Screen
      header={
        <PlayerHeader
          session={session}
          state={state}
          onOpenPalette={() => setIsPaletteOpen(true)}
        />
      }
      footer={
        <Row>
          <IconButton
            icon={ArrowLeft}
            label="Previous question"
            isSquare
            isDisabled={questionIndex === 0}
            onPress={() => openQuestion(questionIndex - 1)}
          />
          <Button
            label={markedForReview ? 'Unmark review' : 'Mark for review'}
            icon={markedForReview ? BookmarkCheck : Bookmark}
            variant="outline"
            isFlexible
            onPress={() => session.changeAnswer(question.id, { markedForReview: !markedForReview })}
          />
          <Button
            label={isLastQuestion ? 'Finish' : 'Next'}
            isFlexible
            onPress={isLastQuestion ? confirmSubmit : () => openQuestion(questionIndex + 1)}
          />
        </Row>
      }
    >
      <ScrollBody key={question.id}>
        <QuestionCard question={question} />
        <AnswerInput
          question={question}
          values={values}
          onChange={nextValues => session.changeAnswer(question.id, { values: nextValues })}
        />
        {values.length > 0 && (
          <Row justify="flex-end">
            <TextButton
              label="Clear answer"
              color="textSecondary"
              onPress={() => session.changeAnswer(question.id, { values: [] })}
            />
          </Row>
        )}
      </ScrollBody>
      {isPaletteOpen && (
        <PaletteSheet
          session={session}
          state={state}
          onSelect={openQuestion}
          onSubmit={confirmSubmit}
          onClose={() => setIsPaletteOpen(false)}
        />
      )}
    </Screen>
  );
}
