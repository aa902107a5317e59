import { Header, Screen, ScrollBody } from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { MembershipList } from '../../Auth/components/MembershipList';

export function SwitchInstituteScreen() {
  const session = useSession();
  return (
    <Screen header={<Header title="Switch institute" />}>
      <ScrollBody>
        <MembershipList session={session} currentMemberId={session.member.id} />
      </ScrollBody>
    </Screen>
  );
}
