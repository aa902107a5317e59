import { CommonActions, useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import School from 'lucide-react-native/icons/school';
import { useAuthApi } from '../../../api/auth';
import { Header, ListRow, RowGroup, Screen, ScrollBody } from '../../../components';
import { useMemberServices, useSession } from '../../../context/MemberContext';
import { useAction } from '../../../hooks/useAction';
import { MENU_GROUPS_BY_ROLE } from '../../../navigation/menu';
import { formatCount } from '../../../utils/text';
import { NotificationsMenuRow } from '../../Notifications/components/NotificationsMenuRow';
import { ProfileCard } from './components/ProfileCard';

export function MenuScreen() {
  const navigation = useNavigation();
  const session = useSession();
  const { answerQueue } = useMemberServices();
  const authApi = useAuthApi();
  const runAction = useAction();

  function confirmSignOut() {
    const pendingCount = answerQueue.countPendingAnswers();
    const message =
      pendingCount > 0
        ? `This phone still has to send ${formatCount(pendingCount, 'test answer')}. Nothing is sent until you sign in here again.`
        : 'You’ll need a new code to sign in again.';
    runAction(() => authApi.signOut(session), {
      confirmation: { title: 'Sign out?', message, confirmLabel: 'Sign out', isDestructive: true },
    });
  }

  return (
    <Screen header={<Header title="More" />}>
      <ScrollBody>
        <ProfileCard />
        {MENU_GROUPS_BY_ROLE[session.member.role].map((items, groupIndex) => (
          <RowGroup key={groupIndex}>
            {items.map(({ screen, ...row }) => (
              <ListRow
                key={screen}
                {...row}
                onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
              />
            ))}
          </RowGroup>
        ))}
        <RowGroup>
          <NotificationsMenuRow />
          <ListRow
            icon={School}
            title="Contact institute"
            onPress={() => navigation.navigate('ContactInstitute')}
          />
          {session.memberships.length > 1 && (
            <ListRow
              icon={ArrowLeftRight}
              title="Switch institute"
              onPress={() => navigation.navigate('SwitchInstitute')}
            />
          )}
          <ListRow
            icon={LogOut}
            tone="danger"
            title="Sign out"
            trailing={null}
            onPress={confirmSignOut}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
