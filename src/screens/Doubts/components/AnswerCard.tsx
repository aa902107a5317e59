import type { Schemas } from '../../../api/types';
import { RichText } from '../../../components';
import { AnswerMedia } from './AnswerMedia';
import { MessageCard } from './MessageCard';

export function AnswerCard({ answer }: { answer: Schemas['DoubtAnswerResponse'] }) {
  const { authorName, at, text, mediaUrl, mediaKind } = answer;
  return (
    <MessageCard
      authorName={authorName}
      sentAt={at}
      tone="accent"
      badge={{ label: 'Teacher', tone: 'accent' }}
    >
      <RichText text={text} />
      {mediaUrl && mediaKind && <AnswerMedia url={mediaUrl} kind={mediaKind} />}
    </MessageCard>
  );
}
