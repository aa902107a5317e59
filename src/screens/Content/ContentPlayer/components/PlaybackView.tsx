import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { useContentServices } from '../../../../context/ContentContext';
import { useApi } from '../../../../context/MemberContext';
import { ContentThumbnail } from '../../components/ContentThumbnail';
import { usePlayback } from '../hooks/usePlayback';
import { useViewTracking } from '../hooks/useViewTracking';
import { PlayerFrame } from './PlayerFrame';

const MAX_WINDOW_HEIGHT_RATIO = 0.4;

interface Props {
  content: Schemas['ContentSummary'];
  localUri: string | undefined;
}

/** A lecture's player, which resumes from the member's last position. */
export function PlaybackView({ content, localUri }: Props) {
  const api = useApi();
  const playback = usePlayback(content, useContentServices().viewHistory.getPosition(content));
  const dimensions = useWindowDimensions();
  const isVideo = content.kind === 'video';
  useViewTracking(content.id, playback.positionSeconds);

  return (
    <PlayerFrame
      playback={playback}
      source={localUri ? { uri: localUri } : api.getFileSource(content.url)}
      height={Math.min((dimensions.width * 9) / 16, dimensions.height * MAX_WINDOW_HEIGHT_RATIO)}
      isVideo={isVideo}
      isDownload={Boolean(localUri)}
      errorTitle="Couldn’t play this lecture"
      cover={
        !isVideo && (
          <ContentThumbnail content={content} iconSize={40} style={StyleSheet.absoluteFill} />
        )
      }
    />
  );
}
