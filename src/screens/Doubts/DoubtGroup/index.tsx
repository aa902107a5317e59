import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useDoubtAnswers, useDoubtGroup, useDoubts } from '../../../api/doubts';
import type { Schemas } from '../../../api/types';
import { useLinkedRefetch } from '../../../api/useLinkedRefetch';
import {
  Button,
  Header,
  ListRow,
  PagedList,
  QueryPlaceholder,
  RowGroup,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';
import { AnswerCard } from '../components/AnswerCard';
import { DoubtedQuestion } from './components/DoubtedQuestion';
import { StudentDoubtCard } from './components/StudentDoubtCard';

function GroupDoubts({ group }: { group: Schemas['DoubtGroupDetail'] }) {
  const { targetId, contentId, copies, openCount, answeredCount } = group;
  const navigation = useNavigation();
  const [selectedStatus, setSelectedStatus] = useState<Schemas['DoubtStatus']>();
  const status = selectedStatus ?? (openCount > 0 ? 'open' : 'answered');
  const doubts = useDoubts({ targetId, status });
  const answers = useDoubtAnswers(targetId);
  useLinkedRefetch(doubts, answers);
  useLinkedRefetch(doubts, useDoubtGroup(targetId));
  const statusChoices = [
    { value: 'open', label: `Open · ${openCount}` },
    { value: 'answered', label: `Answered · ${answeredCount}` },
  ] as const;

  return (
    <PagedList
      query={doubts}
      emptyState={{
        icon: MessageCircleQuestionMark,
        message: `There are no ${status} doubts here.`,
      }}
      getKey={doubt => doubt.id}
      renderItem={doubt => (
        <StudentDoubtCard
          doubt={doubt}
          question={copies.find(copy => copy.examId === doubt.examId)?.question}
        />
      )}
      header={
        <>
          {contentId ? (
            <RowGroup>
              <ListRow
                icon={CirclePlay}
                tone="info"
                title={group.sourceTitle}
                subtitle="Open lecture"
                onPress={() => navigation.navigate('ContentPlayer', { contentId })}
              />
            </RowGroup>
          ) : (
            <DoubtedQuestion copies={copies} />
          )}
          <SegmentedControl choices={statusChoices} value={status} onChange={setSelectedStatus} />
          {status === 'answered' &&
            answers.data?.map(answer => <AnswerCard key={answer.id} answer={answer} />)}
        </>
      }
    />
  );
}

export function DoubtGroupScreen({ navigation, route }: ScreenProps<'DoubtGroup'>) {
  const query = useDoubtGroup(route.params.targetId);
  const group = query.data;
  const hasOpenDoubts = group !== undefined && group.openCount > 0;

  return (
    <Screen
      header={
        <Header
          title={hasOpenDoubts ? formatCount(group.openCount, 'open doubt') : 'Doubts'}
          subtitle={group?.sourceTitle}
        />
      }
      footer={
        hasOpenDoubts && (
          <Button
            label={`Answer ${formatCount(group.openStudentCount, 'student')}`}
            onPress={() => navigation.navigate('AnswerDoubts', { group })}
          />
        )
      }
    >
      {group ? (
        <GroupDoubts group={group} />
      ) : (
        <ScrollBody>
          <QueryPlaceholder error={query.error} onRetry={query.refetch} />
        </ScrollBody>
      )}
    </Screen>
  );
}
