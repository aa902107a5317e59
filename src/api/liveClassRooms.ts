/** Requests inside a running class. Those that change the room return its new state. */
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useApi } from '../context/MemberContext';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { LIVE_CLASSES_KEY } from './liveClasses';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type ChatMessage = Schemas['ChatMessageResponse'];

const MAX_MESSAGE_COUNT = 200;

export function useSetHand(id: string) {
  const api = useApi();
  return useApiMutation((isRaised: boolean) =>
    api.put('/live-classes/{id}/hand', { path: { id }, body: { isRaised } }),
  );
}

export function useUpdateParticipant(id: string) {
  const api = useApi();
  return useApiMutation(
    ({ memberId, ...body }: Schemas['ParticipantUpdate'] & { memberId: string }) =>
      api.patch('/live-classes/{id}/participants/{member_id}', {
        path: { id, member_id: memberId },
        body,
      }),
    [[...LIVE_CLASSES_KEY, id]],
  );
}

export function useMuteAllStudents(id: string) {
  const api = useApi();
  return useApiMutation(() => api.post('/live-classes/{id}/mute-all', { path: { id } }));
}

function mergeMessages(messages: ChatMessage[]): ChatMessage[] {
  return [...new Map(messages.map(message => [message.id, message])).values()]
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .slice(-MAX_MESSAGE_COUNT);
}

/** The latest messages, oldest first. The history is fetched each time `isJoined` becomes true. */
export function useClassChat(id: string, isJoined: boolean) {
  const api = useApi();
  const [newMessages, setNewMessages] = useState<ChatMessage[]>([]);
  const history = useQuery({
    queryKey: ['classChat', id],
    queryFn: () =>
      api.get('/live-classes/{id}/messages', { path: { id }, query: { limit: MAX_MESSAGE_COUNT } }),
    enabled: isJoined,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  function addMessage(message: ChatMessage) {
    if (message.liveClassId === id) {
      setNewMessages(messages => mergeMessages([...messages, message]));
    }
  }

  useSocketEvent('class:message', addMessage);
  const sendMutation = useApiMutation((text: string) =>
    api.post('/live-classes/{id}/messages', { path: { id }, body: { text } }).then(addMessage),
  );
  const messages = useMemo(
    () => mergeMessages([...(history.data?.items ?? []), ...newMessages]),
    [history.data, newMessages],
  );
  return { messages, history, sendMutation };
}

export type ClassChat = ReturnType<typeof useClassChat>;
