import School from 'lucide-react-native/icons/school';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAuthApi } from '../../../api/auth';
import { Badge, ListRow, RowGroup } from '../../../components';
import { ROLE_LABELS } from '../../../config/roles';
import { useAction } from '../../../hooks/useAction';
import type { Session } from '../../../services/SessionManager';
import { colors } from '../../../theme';

interface Props {
  session: Session;
  currentMemberId?: string;
}

export function MembershipList({ session, currentMemberId }: Props) {
  const authApi = useAuthApi();
  const runAction = useAction();
  const [openingMemberId, setOpeningMemberId] = useState<string>();

  async function openMembership(memberId: string) {
    setOpeningMemberId(memberId);
    await runAction(() => authApi.openMembership(session, memberId));
    setOpeningMemberId(undefined);
  }

  function renderStatus(memberId: string) {
    if (memberId === openingMemberId) {
      return <ActivityIndicator aria-label="Opening" color={colors.primary} />;
    }
    return memberId === currentMemberId ? <Badge label="Current" tone="accent" /> : undefined;
  }

  return (
    <RowGroup>
      {session.memberships.map(({ memberId, instituteName, role }) => (
        <ListRow
          key={memberId}
          icon={School}
          title={instituteName}
          subtitle={ROLE_LABELS[role]}
          trailing={renderStatus(memberId)}
          onPress={
            openingMemberId || memberId === currentMemberId
              ? undefined
              : () => openMembership(memberId)
          }
        />
      ))}
    </RowGroup>
  );
}
