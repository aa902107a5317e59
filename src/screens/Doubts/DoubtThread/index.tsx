import { combineQueries } from '../../../api/combineQueries';
import { useDoubtAnswers, useDoubts } from '../../../api/doubts';
import type { Schemas } from '../../../api/types';
import {
  AppText,
  Badge,
  Button,
  Card,
  Header,
  QueryView,
  Row,
  Screen,
  ScrollBody,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { AnswerCard } from '../components/AnswerCard';
import { MessageCard } from '../components/MessageCard';
import { TargetSummary } from '../components/TargetSummary';
import { BADGES_BY_STATUS, KEY_DISPUTE_BADGE } from '../doubtBadges';

type Doubt = Schemas['DoubtResponse'];
type Message = Doubt | Schemas['DoubtAnswerResponse'];

function getTimestamp(message: Message): number {
  return Date.parse('at' in message ? message.at : message.createdAt);
}

function renderMessage(message: Message) {
  if ('at' in message) {
    return <AnswerCard key={message.id} answer={message} />;
  }
  return (
    <MessageCard
      key={message.id}
      authorName={message.studentName}
      sentAt={message.createdAt}
      badge={BADGES_BY_STATUS[message.status]}
    >
      <AppText>{message.text}</AppText>
      {message.disputesKey && (
        <Row>
          <Badge {...KEY_DISPUTE_BADGE} />
        </Row>
      )}
    </MessageCard>
  );
}

/** A student's doubts on one question or lecture, and its answers, oldest first. */
export function DoubtThreadScreen({ navigation, route }: ScreenProps<'DoubtThread'>) {
  const { targetId } = route.params;
  const query = combineQueries({
    doubts: useDoubts({ targetId, limit: 200 }),
    answers: useDoubtAnswers(targetId),
  });
  const latestDoubt = query.data?.doubts.items[0];

  function openTarget({ attemptId }: Doubt) {
    if (attemptId) {
      navigation.navigate('Result', { attemptId, questionId: targetId });
    } else {
      navigation.navigate('ContentPlayer', { contentId: targetId });
    }
  }

  function raiseDoubt({ attemptId, sourceTitle, questionText }: Doubt) {
    navigation.navigate('RaiseDoubt', { targetId, attemptId, sourceTitle, questionText });
  }

  return (
    <Screen
      header={<Header title="Your doubt" />}
      footer={
        latestDoubt && (
          <Button
            label="Ask a follow-up"
            variant="outline"
            onPress={() => raiseDoubt(latestDoubt)}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        {latestDoubt && (
          <Card>
            <TargetSummary target={latestDoubt} />
            <Button
              label={latestDoubt.attemptId ? 'See solution' : 'Open lecture'}
              variant="outline"
              isSmall
              onPress={() => openTarget(latestDoubt)}
            />
          </Card>
        )}
        <QueryView query={query} skeleton="cards">
          {({ doubts, answers }) =>
            [...doubts.items, ...answers]
              .sort((first, second) => getTimestamp(first) - getTimestamp(second))
              .map(renderMessage)
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
