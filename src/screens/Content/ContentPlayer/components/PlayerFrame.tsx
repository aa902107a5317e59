import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Column } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import type { FileSource } from '../../../../platform/mediaFiles';
import { colors, spacing } from '../../../../theme';
import type { Playback } from '../hooks/usePlayback';
import { PlaybackControls } from './PlaybackControls';

interface Props {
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
}: Props) {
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
