import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { AppText, Button, Column } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useApi } from '../../../../context/MemberContext';
import { colors, spacing } from '../../../../theme';
import { ContentThumbnail } from '../../components/ContentThumbnail';
import { usePlayback } from '../hooks/usePlayback';
import { PlaybackControls } from './PlaybackControls';

const MAX_WINDOW_HEIGHT_RATIO = 0.4;

interface Props {
  content: Schemas['ContentSummary'];
  localUri: string | undefined;
}

/** A video or audio player with its controls. */
export function PlaybackView({ content, localUri }: Props) {
  const { MediaPlayer } = usePlatform();
  const api = useApi();
  const playback = usePlayback(content);
  const dimensions = useWindowDimensions();
  const height = Math.min((dimensions.width * 9) / 16, dimensions.height * MAX_WINDOW_HEIGHT_RATIO);
  const source = localUri ? { uri: localUri } : api.getFileSource(content.url);
  const isVideo = content.kind === 'video';

  if (playback.status === 'failed') {
    return (
      <Column
        align="center"
        justify="center"
        style={[styles.view, styles.error, { minHeight: height }]}
      >
        <AppText variant="heading" color="onDark" role="alert">
          Couldn’t play this lecture
        </AppText>
        <AppText color="onDarkSecondary" align="center">
          {localUri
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
        {!isVideo && (
          <ContentThumbnail content={content} iconSize={40} style={StyleSheet.absoluteFill} />
        )}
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
