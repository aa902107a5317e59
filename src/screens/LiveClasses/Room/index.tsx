import { useEffect, useState } from 'react';
import { useLiveClass, type LiveClass } from '../../../api/liveClasses';
import { Header, QueryPlaceholder, Screen, ScrollBody } from '../../../components';
import { usePlatform } from '../../../context/AppContext';
import { useSession } from '../../../context/MemberContext';
import { useIsTakingExam } from '../../../hooks/useIsTakingExam';
import { LocalMedia } from '../../../modules/liveMedia/LocalMedia';
import type { ScreenProps } from '../../../navigation/types';
import { DeviceCheck } from './components/DeviceCheck';
import { SessionView } from './components/SessionView';

function Room({ liveClass }: { liveClass: LiveClass }) {
  const { liveMedia } = usePlatform();
  const { member } = useSession();
  const [localMedia] = useState(() => new LocalMedia(liveMedia));
  // Set after the device check, from the response to the start request.
  const [hostId, setHostId] = useState<string>();

  useEffect(() => () => localMedia.stopAllSources(), [localMedia]);

  const canStart = liveClass.status === 'scheduled' && member.role !== 'student';
  const canRejoinAsHost = liveClass.status === 'live' && liveClass.teacherId === member.id;
  if (hostId === undefined && (canStart || canRejoinAsHost)) {
    return <DeviceCheck liveClass={liveClass} localMedia={localMedia} onStarted={setHostId} />;
  }
  return (
    <SessionView liveClass={liveClass} localMedia={localMedia} isHost={hostId === member.id} />
  );
}

export function LiveClassRoomScreen({ route }: ScreenProps<'LiveClassRoom'>) {
  const { data: liveClass, error, refetch } = useLiveClass(route.params.liveClassId);

  // An exam opened above this screen must not have the class playing behind it.
  if (useIsTakingExam()) {
    return null;
  }
  if (liveClass) {
    return <Room key={liveClass.id} liveClass={liveClass} />;
  }
  return (
    <Screen header={<Header title="Live class" isDark />}>
      <ScrollBody>
        <QueryPlaceholder error={error} onRetry={refetch} skeleton="detail" />
      </ScrollBody>
    </Screen>
  );
}
