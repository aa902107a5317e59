import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useAlerts } from '../../../api/alerts';
import type { Schemas } from '../../../api/types';
import {
  Badge,
  ChipBar,
  Header,
  ListRow,
  PagedList,
  RowGroup,
  Screen,
  type BadgeProps,
  type Choice,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';

type DeliveryStatus = Schemas['DeliveryStatus'];

const CHANNELS = {
  email: { label: 'Email', icon: Mail },
  sms: { label: 'Text message', icon: MessageSquare },
  push: { label: 'In the app', icon: BellRing },
};

const STATUS_BADGES: Record<DeliveryStatus, BadgeProps> = {
  queued: { label: 'Queued', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

const STATUS_CHOICES: Choice<DeliveryStatus | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'queued', label: 'Queued' },
  { value: 'sent', label: 'Sent' },
  { value: 'failed', label: 'Failed' },
];

function AlertRow({ alert }: { alert: Schemas['AlertResponse'] }) {
  const { label, icon } = CHANNELS[alert.channel];
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        title={alert.memberName}
        subtitle={joinDetails(label, alert.status === 'failed' && 'Notified in the app instead')}
        trailing={<Badge {...STATUS_BADGES[alert.status]} />}
      />
    </RowGroup>
  );
}

export function ExamAlertsScreen({ route }: ScreenProps<'ExamAlerts'>) {
  const [status, setStatus] = useState<DeliveryStatus>();
  const alerts = useAlerts(route.params.examId, status);
  return (
    <Screen
      header={
        <Header title="Student alerts">
          <ChipBar choices={STATUS_CHOICES} value={status} onChange={setStatus} />
        </Header>
      }
    >
      <PagedList
        query={alerts}
        skeleton="rows"
        getKey={alert => alert.id}
        renderItem={alert => <AlertRow alert={alert} />}
        isFiltered={status !== undefined}
        emptyState={{ icon: BellRing, message: 'Students of this test’s batches appear here.' }}
      />
    </Screen>
  );
}
