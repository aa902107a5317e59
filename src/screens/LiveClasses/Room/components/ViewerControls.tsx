import Hand from 'lucide-react-native/icons/hand';
import Headphones from 'lucide-react-native/icons/headphones';
import Maximize from 'lucide-react-native/icons/maximize';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useRef } from 'react';
import { useSetHand } from '../../../../api/liveClassRooms';
import { Row } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useSession } from '../../../../context/MemberContext';
import { useAction } from '../../../../hooks/useAction';
import { useStore } from '../../../../hooks/useStore';
import type { RoomProps } from '../types';
import { ControlButton } from './ControlButton';
import { MicrophoneButton } from './DeviceControls';

function SpeakingControls({ session, room }: RoomProps) {
  const { member } = useSession();
  const { showToast } = useFeedback();
  const runAction = useAction();
  const handMutation = useSetHand(room.liveClassId);
  const isHandRaised = room.raisedHands.some(({ memberId }) => memberId === member.id);
  const canSpeak = session.canSpeak(room);
  const couldSpeak = useRef(canSpeak);

  useEffect(() => {
    if (couldSpeak.current && !canSpeak) {
      showToast('Your teacher muted you.', 'info');
    }
    couldSpeak.current = canSpeak;
  }, [canSpeak, showToast]);

  const toggleHand = () =>
    runAction(async () =>
      session.presence.updateRoom(await handMutation.mutateAsync(!isHandRaised)),
    );

  return (
    <>
      {canSpeak ? (
        <MicrophoneButton localMedia={session.localMedia} />
      ) : (
        <ControlButton
          icon={MicOff}
          label="Muted"
          onPress={() => showToast('Raise your hand, and your teacher can let you speak.', 'info')}
        />
      )}
      <ControlButton
        icon={Hand}
        label={isHandRaised ? 'Lower hand' : 'Raise hand'}
        isActive={isHandRaised}
        isDisabled={handMutation.isPending}
        onPress={toggleHand}
      />
    </>
  );
}

/** The control bar of students, and of staff who are not the host. */
export function ViewerControls({
  onEnterFullScreen,
  ...props
}: RoomProps & { onEnterFullScreen(): void }) {
  const { session } = props;
  const isStudent = useSession().member.role === 'student';
  const isAudioOnly = useStore(session.isAudioOnly);
  return (
    <Row gap="none">
      {isStudent && <SpeakingControls {...props} />}
      <ControlButton
        icon={Headphones}
        label={isAudioOnly ? 'Show video' : 'Audio only'}
        isActive={isAudioOnly}
        onPress={() => session.isAudioOnly.setState(!isAudioOnly)}
      />
      <ControlButton icon={Maximize} label="Full screen" onPress={onEnterFullScreen} />
    </Row>
  );
}
