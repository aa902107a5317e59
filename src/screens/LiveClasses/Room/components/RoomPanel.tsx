import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClassChat } from '../../../../api/liveClassRooms';
import { Column, SegmentedControl, type Choice } from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import { spacing } from '../../../../theme';
import { formatCount, joinDetails } from '../../../../utils/text';
import type { RoomProps } from '../types';
import { ChatPanel } from './ChatPanel';
import { StudentsPanel } from './StudentsPanel';

type PanelTab = 'students' | 'chat';

/** The chat, and for staff also the students. */
export function RoomPanel({ isReconnecting, ...props }: RoomProps & { isReconnecting: boolean }) {
  const isStaff = useSession().member.role !== 'student';
  const chat = useClassChat(props.room.liveClassId, !isReconnecting);
  const [tab, setTab] = useState<PanelTab>(isStaff ? 'students' : 'chat');
  const [lastReadId, setLastReadId] = useState<string>();

  const { messages } = chat;
  const unreadCount = messages.length - 1 - messages.findIndex(({ id }) => id === lastReadId);
  const handCount = props.room.raisedHands.length;
  const choices: Choice<PanelTab>[] = [
    {
      value: 'students',
      label: joinDetails('Students', handCount > 0 && `${formatCount(handCount, 'hand')} up`),
    },
    {
      value: 'chat',
      label: joinDetails('Chat', tab !== 'chat' && unreadCount > 0 && `${unreadCount} new`),
    },
  ];

  function selectTab(newTab: PanelTab) {
    if (newTab !== tab) {
      setLastReadId(messages.at(-1)?.id);
      setTab(newTab);
    }
  }

  return (
    <>
      {isStaff && (
        <View style={styles.tabs}>
          <SegmentedControl choices={choices} value={tab} onChange={selectTab} />
        </View>
      )}
      {tab === 'students' && <StudentsPanel {...props} />}
      {/* The chat stays mounted, so that it keeps a half-typed message. */}
      <Column gap="none" isFlexible style={tab !== 'chat' && styles.hidden}>
        <ChatPanel chat={chat} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  hidden: { display: 'none' },
});
