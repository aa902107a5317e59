import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Button, RemoteImage } from '../../../components';
import { useApi } from '../../../context/MemberContext';
import { radii } from '../../../theme';
import { PlayerFrame } from '../../Content/ContentPlayer/components/PlayerFrame';
import { usePlayback } from '../../Content/ContentPlayer/hooks/usePlayback';

const VIDEO_HEIGHT = 180;
const AUDIO_HEIGHT = 40;

interface Props {
  url: string;
  kind: Schemas['ContentKind'];
}

function RecordingPlayer({ url, kind }: Props) {
  const playback = usePlayback({ kind, durationSeconds: null }, 0);
  const isVideo = kind === 'video';
  return (
    <View style={styles.player}>
      <PlayerFrame
        playback={playback}
        source={useApi().getFileSource(url)}
        height={isVideo ? VIDEO_HEIGHT : AUDIO_HEIGHT}
        isVideo={isVideo}
        errorTitle={`Couldn’t play this ${kind}`}
      />
    </View>
  );
}

/** An answer's picture, or its audio or video behind a play button. */
export function AnswerMedia({ url, kind }: Props) {
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  if (kind === 'image') {
    return <RemoteImage url={url} label="Picture for this answer" />;
  }
  return isPlayerOpen ? (
    <RecordingPlayer url={url} kind={kind} />
  ) : (
    <Button
      label={`Play ${kind}`}
      icon={Play}
      variant="soft"
      onPress={() => setIsPlayerOpen(true)}
    />
  );
}

const styles = StyleSheet.create({
  player: { overflow: 'hidden', borderRadius: radii.control },
});
