import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet } from 'react-native';
import type { LiveClass } from '../../../../api/liveClasses';
import {
  Badge,
  Button,
  Column,
  ConnectionBanner,
  Header,
  type Action,
} from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import { useBottomInset } from '../../../../hooks/useBottomInset';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServerNow } from '../../../../hooks/useServerNow';
import type { ClassPhase } from '../../../../modules/liveMedia/ClassPresence';
import type { ScreenProps } from '../../../../navigation/types';
import { colors, spacing } from '../../../../theme';
import { formatCount, joinDetails } from '../../../../utils/text';
import { getStatusBadge, isPastClass } from '../../classStatus';
import { StageFrame, StageMessage, type StageMessageProps } from './StageFrame';

type Description = StageMessageProps & { action?: Action };

/** The screen before the member is in the room, and after. */
export function StatusView({ liveClass, phase }: { liveClass: LiveClass; phase: ClassPhase }) {
  const navigation = useNavigation<ScreenProps<'LiveClassRoom'>['navigation']>();
  const isStaff = useSession().member.role !== 'student';
  const now = useServerNow();
  const { formatDateTime } = useFormatters();
  const paddingBottom = useBottomInset();
  const closeAction = { label: 'Close', onPress: navigation.goBack };

  function describeEnd(): Pick<Description, 'message' | 'action'> {
    const { id: liveClassId, joinedCount, rosterCount, ownAttendance } = liveClass;
    if (isStaff) {
      return {
        message: `${joinedCount} of ${formatCount(rosterCount, 'student')} joined.`,
        action: {
          label: 'See attendance',
          onPress: () => navigation.popTo('LiveClassDetail', { liveClassId }),
        },
      };
    }
    if (!ownAttendance?.joinedAt) {
      return { message: 'Your next classes are in the Live tab.', action: closeAction };
    }
    const { minutes } = ownAttendance;
    const duration = minutes > 0 ? formatCount(minutes, 'minute') : 'under a minute';
    return { message: `You’re marked present for ${duration}.`, action: closeAction };
  }

  function describePhase(): Description {
    switch (phase) {
      case 'waiting':
        return isPastClass(liveClass, now)
          ? {
              icon: CalendarX,
              title: 'This class wasn’t held',
              message: `It was scheduled for ${formatDateTime(liveClass.startsAt)}.`,
              action: closeAction,
            }
          : {
              icon: Clock,
              title: 'Waiting for the teacher',
              message: `It’s scheduled for ${formatDateTime(liveClass.startsAt)}. Stay here and you’ll join, muted, when it starts.`,
            };
      case 'ended':
        return { icon: CircleCheck, title: 'The class has ended', ...describeEnd() };
      case 'removed':
        return {
          icon: UserX,
          title: 'You were removed',
          message: 'You can’t rejoin this class unless your teacher lets you back in.',
          action: closeAction,
        };
      case 'unavailable':
        return {
          icon: CalendarX,
          title: 'This class isn’t available',
          message: 'It was cancelled, or it is no longer for your classroom.',
          action: closeAction,
        };
      default:
        return { title: 'Connecting…', message: 'Taking you to the class.' };
    }
  }

  const { action, ...stageMessage } = describePhase();
  return (
    <Column gap="none" isFlexible style={styles.screen}>
      <Header
        title={liveClass.title}
        subtitle={joinDetails(liveClass.teacherName, liveClass.classroomName)}
        isDark
      />
      <ConnectionBanner />
      <Column gap="lg" isFlexible style={[styles.body, { paddingBottom }]}>
        <StageFrame
          topLeft={
            phase === 'waiting' && <Badge {...getStatusBadge(liveClass, now)} tone="accent" />
          }
        >
          <StageMessage {...stageMessage} isLarge />
        </StageFrame>

        {action && <Button {...action} variant="accent" />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.dark },
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
