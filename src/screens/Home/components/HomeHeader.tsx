import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Avatar, Header, Logo, Touchable } from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { sizes } from '../../../theme';
import { NotificationBell } from '../../Notifications/components/NotificationBell';

/** On a narrower phone the greeting needs the avatar's width. The More tab opens the same screen. */
const MIN_WIDTH_WITH_AVATAR = 390;

function getGreeting(hour: number): string {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader() {
  const navigation = useNavigation();
  const { member, institute } = useSession();
  const { width, fontScale } = useWindowDimensions();
  const hour = Number(useFormatters().formatPattern(useServerNow(), 'H'));
  return (
    <Header
      title={`${getGreeting(hour)}, ${member.name.split(' ')[0]}`}
      subtitle={institute.name}
      leading={<Logo size={38} />}
      actions={
        <>
          <NotificationBell />
          {width / fontScale >= MIN_WIDTH_WITH_AVATAR && (
            <Touchable
              aria-label="Your profile"
              onPress={() => navigation.navigate('Tabs', { screen: 'More' })}
            >
              <Avatar name={member.name} tone="accent" size={sizes.touchTarget} />
            </Touchable>
          )}
        </>
      }
    />
  );
}
