import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChatMessage, ClassChat } from '../../../../api/liveClassRooms';
import {
  AppText,
  Avatar,
  Column,
  IconButton,
  IconTile,
  Row,
  StaleDataNotice,
  TextField,
} from '../../../../components';
import { ROLE_LABELS } from '../../../../config/roles';
import { useSession } from '../../../../context/MemberContext';
import { useAction } from '../../../../hooks/useAction';
import { useFormatters } from '../../../../hooks/useFormatters';
import { colors, spacing } from '../../../../theme';
import { joinDetails } from '../../../../utils/text';

const MAX_MESSAGE_LENGTH = 500;

function MessageRow({ message }: { message: ChatMessage }) {
  const { formatPattern } = useFormatters();
  const isOwn = useSession().member.id === message.memberId;
  const isStaff = message.role !== 'student';
  return (
    <Row align="flex-start" style={styles.message}>
      <Avatar name={message.name} size={36} tone={isStaff ? 'accent' : 'info'} />
      <Column gap="none" isFlexible>
        <AppText variant="caption" color="textSecondary">
          <AppText variant="label">{isOwn ? 'You' : message.name}</AppText>
          {'  '}
          {joinDetails(
            isStaff && ROLE_LABELS[message.role],
            formatPattern(message.createdAt, 'h:mm aaa'),
          )}
        </AppText>
        <AppText selectable>{message.text}</AppText>
      </Column>
    </Row>
  );
}

export function ChatPanel({ chat }: { chat: ClassChat }) {
  const { messages, history, sendMutation } = chat;
  const [text, setText] = useState('');
  const runAction = useAction();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const canSend = text.trim() !== '' && !sendMutation.isPending;

  const sendMessage = () =>
    canSend &&
    runAction(async () => {
      await sendMutation.mutateAsync(text);
      // Anything typed during the request stays in the field.
      setText(currentText => currentText.replace(text, ''));
    });

  return (
    <>
      {history.error && history.isEnabled && <StaleDataNotice onRetry={history.refetch} />}
      {messages.length === 0 ? (
        <Column gap="sm" align="center" justify="center" isFlexible>
          <IconTile icon={MessageCircle} tone="info" />
          <AppText color="textSecondary">
            {history.isLoading ? 'Loading the chat…' : 'No messages yet.'}
          </AppText>
        </Column>
      ) : (
        <FlashList
          data={messages}
          keyExtractor={message => message.id}
          renderItem={({ item }) => <MessageRow message={item} />}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{
            startRenderingFromBottom: true,
            autoscrollToBottomThreshold: 0.3,
          }}
        />
      )}
      <Row style={[styles.composer, { paddingBottom }]}>
        <TextField
          label="Message"
          placeholder="Message the class"
          isLabelHidden
          isFlexible
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendMessage}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          tone="accent"
          isBusy={sendMutation.isPending}
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.lg },
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  composer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
