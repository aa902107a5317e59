import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { useLiveClass } from '../../../../api/liveClasses';
import type { Schemas } from '../../../../api/types';
import { Button, IconButton, ListRow, Row, RowGroup, SectionHeader } from '../../../../components';
import { AttendanceList } from '../../components/AttendanceList';
import { useModeration } from '../hooks/useModeration';
import type { RoomProps } from '../types';

function RaisedHands(props: RoomProps) {
  const { setCanSpeak, lowerHand } = useModeration(props);
  return (
    <>
      <SectionHeader title="Raised hands" />
      <RowGroup>
        {props.room.raisedHands.map(student => (
          <ListRow
            key={student.memberId}
            icon={Hand}
            tone="warning"
            title={student.name}
            trailing={
              <Row>
                <Button
                  label="Let speak"
                  accessibilityLabel={`Let speak: ${student.name}`}
                  variant="soft"
                  isSmall
                  onPress={() => setCanSpeak(student, true)}
                />
                <IconButton
                  icon={X}
                  label={`Lower hand: ${student.name}`}
                  onPress={() => lowerHand(student)}
                />
              </Row>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function Speakers(props: RoomProps) {
  const { setCanSpeak, muteAllStudents } = useModeration(props);
  const { speakers, feeds } = props.room;
  const unmutedIds = feeds.filter(feed => feed.isMicrophoneOn).map(feed => feed.memberId);
  return (
    <>
      <SectionHeader title="Can speak" action={{ label: 'Mute all', onPress: muteAllStudents }} />
      <RowGroup>
        {speakers.map(student => (
          <ListRow
            key={student.memberId}
            icon={Mic}
            tone="success"
            title={student.name}
            subtitle={unmutedIds.includes(student.memberId) ? 'Microphone on' : 'Microphone off'}
            trailing={
              <Button
                label="Mute"
                accessibilityLabel={`Mute: ${student.name}`}
                variant="outline"
                isSmall
                onPress={() => setCanSpeak(student, false)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function StudentsPanel(props: RoomProps) {
  const { room } = props;
  const { data: liveClass = props.liveClass } = useLiveClass(room.liveClassId, { isPolled: true });
  const { setCanSpeak, removeStudent, readmitStudent } = useModeration(props);

  function renderControls(student: Schemas['AttendanceResponse']) {
    if (student.isRemoved) {
      return (
        <Button
          label="Let back in"
          accessibilityLabel={`Let back in: ${student.name}`}
          variant="outline"
          isSmall
          onPress={() => readmitStudent(student)}
        />
      );
    }
    if (!student.joinedAt || student.leftAt) {
      return undefined;
    }
    const canSpeak = room.speakers.some(({ memberId }) => memberId === student.memberId);
    return (
      <Row gap="xs">
        <IconButton
          icon={canSpeak ? Mic : MicOff}
          label={`${canSpeak ? 'Mute' : 'Let speak'}: ${student.name}`}
          tone={canSpeak ? 'success' : 'neutral'}
          onPress={() => setCanSpeak(student, !canSpeak)}
        />
        <IconButton
          icon={UserX}
          label={`Remove: ${student.name}`}
          tone="danger"
          onPress={() => removeStudent(student)}
        />
      </Row>
    );
  }

  return (
    <AttendanceList
      liveClass={liveClass}
      header={
        <>
          {room.raisedHands.length > 0 && <RaisedHands {...props} />}
          {room.speakers.length > 0 && <Speakers {...props} />}
        </>
      }
      renderControls={renderControls}
    />
  );
}
