import { useSubjects } from '../../../api/institute';
import type { Schemas } from '../../../api/types';
import { AppText, Column, QuestionBadges, RemoteImage, RichText } from '../../../components';

export function QuestionSummary({ question }: { question: Schemas['QuestionResponse'] }) {
  const subject = useSubjects().data?.find(({ id }) => id === question.subjectId);
  return (
    <Column gap="sm">
      <QuestionBadges question={question} subjectName={subject?.name} />
      <RichText text={question.text} variant="input" numberOfLines={3} />
      {question.imageUrl && (
        <RemoteImage
          url={question.imageUrl}
          label="Picture for this question"
          maxHeight={120}
          isZoomable={false}
        />
      )}
      {question.topic !== '' && (
        <AppText variant="caption" color="textSecondary">
          {question.topic}
        </AppText>
      )}
    </Column>
  );
}
