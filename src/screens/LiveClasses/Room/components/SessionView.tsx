import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { LIVE_CLASSES_KEY, type LiveClass } from '../../../../api/liveClasses';
import { usePlatform } from '../../../../context/AppContext';
import { useMemberServices, useSession } from '../../../../context/MemberContext';
import { useStore } from '../../../../hooks/useStore';
import { ClassSession } from '../../../../modules/liveMedia/ClassSession';
import type { LocalMedia } from '../../../../modules/liveMedia/LocalMedia';
import { LiveView } from './LiveView';
import { StatusView } from './StatusView';

interface Props {
  liveClass: LiveClass;
  localMedia: LocalMedia;
  isHost: boolean;
}

/** Keeps the member in the class for as long as it is mounted. */
export function SessionView({ liveClass, localMedia, isHost }: Props) {
  const { api, socket } = useMemberServices();
  const device = usePlatform().liveMedia;
  const memberId = useSession().member.id;
  const queryClient = useQueryClient();
  const liveClassId = liveClass.id;
  const [session] = useState(
    () => new ClassSession({ api, socket, device, localMedia, liveClassId, memberId, isHost }),
  );
  const { phase, room } = useStore(session.presence.state);

  useEffect(() => session.joinClass(), [session]);

  useEffect(() => {
    if (phase === 'ended') {
      queryClient.invalidateQueries({ queryKey: [...LIVE_CLASSES_KEY, liveClassId] });
    }
  }, [liveClassId, phase, queryClient]);

  return room ? (
    <LiveView {...{ liveClass, session, room }} isReconnecting={phase === 'reconnecting'} />
  ) : (
    <StatusView liveClass={liveClass} phase={phase} />
  );
}
