import { Notice } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useStore } from '../../../../hooks/useStore';
import { TRACK_SOURCES, type LocalMedia } from '../../../../modules/liveMedia/LocalMedia';
import { capitalizeFirst } from '../../../../utils/text';

/** Explains why the microphone, the camera or screen sharing did not start. */
export function CaptureNotice({ localMedia }: { localMedia: LocalMedia }) {
  const { liveMedia } = usePlatform();
  const { failures } = useStore(localMedia.state);
  // Declining the system's screen-sharing dialog only cancels that share.
  const refusedNames = TRACK_SOURCES.filter(
    source => source !== 'screen' && failures[source] === 'refused',
  ).join(' and ');
  const unavailableNames = TRACK_SOURCES.filter(source => failures[source] === 'unavailable').join(
    ' or ',
  );

  if (refusedNames) {
    return (
      <Notice
        title={`${capitalizeFirst(refusedNames)} blocked.`}
        message="Allow access, then try again."
        action={{ label: 'Settings', onPress: liveMedia.openSettings }}
      />
    );
  }
  return unavailableNames ? (
    <Notice
      title={`Couldn’t use your ${unavailableNames}.`}
      message="Close any app that is using it, then try again."
    />
  ) : null;
}
