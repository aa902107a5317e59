import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { AppText, Button, Column } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useContentServices } from '../../../../context/ContentContext';
import { useApi } from '../../../../context/MemberContext';
import type { FileSource } from '../../../../platform/mediaFiles';
import { colors, spacing } from '../../../../theme';
import { ContentThumbnail } from '../../components/ContentThumbnail';
import { usePlayback, type Playback } from '../hooks/usePlayback';
import { useViewTracking } from '../hooks/useViewTracking';
import { PlaybackControls } from './PlaybackControls';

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

interface FrameProps {
  playback: Playback;
  source: FileSource;
  height: number;
  isVideo: boolean;
  isDownload?: boolean;
  errorTitle: string;
  /** Drawn over the player. */
  cover?: ReactNode;
}

/** A video or audio player with its controls. */
export function PlayerFrame({
  playback,
  source,
  height,
  isVideo,
  isDownload,
  errorTitle,
  cover,
}: FrameProps) {
  const { MediaPlayer } = usePlatform();

  if (playback.status === 'failed') {
    return (
      <Column
        align="center"
        justify="center"
        style={[styles.view, styles.error, { minHeight: height }]}
      >
        <AppText variant="heading" color="onDark" role="alert">
          {errorTitle}
        </AppText>
        <AppText color="onDarkSecondary" align="center">
          {isDownload
            ? 'This phone couldn’t open the download. Delete it and download it again.'
            : 'Check your connection. If that’s fine, this phone may not support the file.'}
        </AppText>
        <Button label="Try again" variant="accent" onPress={playback.retryPlayback} />
      </Column>
    );
  }

  return (
    <View style={styles.view}>
      <View style={{ height }}>
        {/* The key moves playback to a download that finishes while the stream plays. */}
        <MediaPlayer key={source.uri} source={source} {...playback.playerProps} />
        {cover}
        {(playback.status === 'loading' || playback.isBuffering) && (
          <ActivityIndicator
            aria-label="Buffering"
            size="large"
            color={colors.accent}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
        )}
      </View>
      <PlaybackControls playback={playback} isVideo={isVideo} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: colors.dark },
  error: { padding: spacing.xl },
  scrim: { backgroundColor: colors.scrim },
});
