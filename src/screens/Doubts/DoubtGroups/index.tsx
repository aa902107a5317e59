import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useDoubtGroups } from '../../../api/doubts';
import type { Schemas } from '../../../api/types';
import {
  AppText,
  Badge,
  Card,
  Header,
  PagedList,
  Row,
  Screen,
  SegmentedControl,
  type Choice,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';
import { TargetSummary } from '../components/TargetSummary';
import { KEY_DISPUTE_BADGE } from '../doubtBadges';

const STATUS_CHOICES: Choice<Schemas['DoubtStatus']>[] = [
  { value: 'open', label: 'Open' },
  { value: 'answered', label: 'Answered' },
];

const EMPTY_MESSAGES_BY_STATUS: Record<Schemas['DoubtStatus'], string> = {
  open: 'No student is waiting. Doubts on the same question are grouped, so you answer once.',
  answered: 'Doubts move here once they are answered.',
};

export function DoubtGroupsScreen({ navigation }: ScreenProps<'DoubtGroups'>) {
  const [status, setStatus] = useState<Schemas['DoubtStatus']>('open');
  const groups = useDoubtGroups(status);
  const isOpen = status === 'open';

  return (
    <Screen
      header={
        <Header title="Doubts">
          <SegmentedControl choices={STATUS_CHOICES} value={status} onChange={setStatus} />
        </Header>
      }
    >
      <PagedList
        query={groups}
        emptyState={{ icon: MessageCircleQuestionMark, message: EMPTY_MESSAGES_BY_STATUS[status] }}
        getKey={group => group.targetId}
        renderItem={group => (
          <Card onPress={() => navigation.navigate('DoubtGroup', { targetId: group.targetId })}>
            <TargetSummary target={group} />
            <AppText color="textSecondary" numberOfLines={2}>
              {group.latestStudentName}: “{group.latestText}”
            </AppText>
            <Row canWrap>
              <Badge
                label={formatCount(group.doubtCount, 'doubt')}
                tone={isOpen ? 'accent' : 'neutral'}
              />
              {isOpen && group.keyDisputeCount > 0 && (
                <Badge
                  {...KEY_DISPUTE_BADGE}
                  label={`${formatCount(group.keyDisputeCount, 'says', 'say')} the key is wrong`}
                />
              )}
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
