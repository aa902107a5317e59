import { useLiveClassTransition } from '../../../../api/liveClasses';
import { Button, Header } from '../../../../components';
import type { DialogOptions } from '../../../../context/FeedbackContext';
import { useSession } from '../../../../context/MemberContext';
import { useAction } from '../../../../hooks/useAction';
import { formatCount, joinDetails } from '../../../../utils/text';
import type { RoomProps } from '../types';

const END_DIALOG: DialogOptions = {
  title: 'End the class for everyone?',
  message: 'Attendance is saved. The class can’t be started again.',
  confirmLabel: 'End class',
  isDestructive: true,
};

export function RoomHeader({ liveClass, session, room }: RoomProps) {
  const isStaff = useSession().member.role !== 'student';
  const endMutation = useLiveClassTransition(liveClass.id, 'end');
  const runAction = useAction();
  const endClass = () =>
    runAction(() => endMutation.mutateAsync().then(() => session.presence.sendHeartbeat()), {
      confirmation: END_DIALOG,
    });

  return (
    <Header
      title={liveClass.title}
      subtitle={joinDetails(
        !session.isHost && liveClass.teacherName,
        formatCount(room.studentCount, 'student'),
      )}
      actions={
        isStaff && (
          <Button
            label="End"
            variant="dangerOutline"
            isSmall
            isBusy={endMutation.isPending}
            onPress={endClass}
          />
        )
      }
      isDark
    />
  );
}
