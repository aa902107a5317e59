import { useMuteAllStudents, useUpdateParticipant } from '../../../../api/liveClassRooms';
import type { Schemas } from '../../../../api/types';
import { useAction } from '../../../../hooks/useAction';
import type { RoomProps } from '../types';

type Participant = Schemas['Participant'];

export function useModeration({ session, room }: RoomProps) {
  const updateMutation = useUpdateParticipant(room.liveClassId);
  const muteAllMutation = useMuteAllStudents(room.liveClassId);
  const runAction = useAction();

  async function updateParticipant(
    { memberId }: Participant,
    changes: Schemas['ParticipantUpdate'],
  ) {
    session.presence.updateRoom(await updateMutation.mutateAsync({ memberId, ...changes }));
  }

  return {
    setCanSpeak: (student: Participant, canSpeak: boolean) =>
      runAction(() => updateParticipant(student, { canSpeak })),

    lowerHand: (student: Participant) => runAction(() => updateParticipant(student, {})),

    removeStudent: (student: Participant) =>
      runAction(() => updateParticipant(student, { isRemoved: true }), {
        confirmation: {
          title: `Remove ${student.name}?`,
          message: 'They can’t rejoin this class unless you let them back in.',
          confirmLabel: 'Remove',
          isDestructive: true,
        },
        successMessage: `${student.name} was removed`,
      }),

    readmitStudent: (student: Participant) =>
      runAction(() => updateParticipant(student, { isRemoved: false }), {
        successMessage: `${student.name} can rejoin`,
      }),

    muteAllStudents: () =>
      runAction(async () => session.presence.updateRoom(await muteAllMutation.mutateAsync()), {
        successMessage: 'All students are muted',
      }),
  };
}
