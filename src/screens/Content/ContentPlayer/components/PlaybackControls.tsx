import type { LucideIcon } from 'lucide-react-native';
import Maximize from 'lucide-react-native/icons/maximize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ChoiceSheet,
  Column,
  Icon,
  IconButton,
  Row,
  Touchable,
  type Action,
} from '../../../../components';
import { colors, radii, sizes, spacing } from '../../../../theme';
import type { Playback } from '../hooks/usePlayback';
import { SeekBar, SKIP_SECONDS } from './SeekBar';

const RATE_CHOICES = [0.75, 1, 1.25, 1.5, 1.75, 2].map(rate => ({
  value: rate,
  label: rate === 1 ? 'Normal' : `${rate}×`,
}));

function SkipButton({ icon: Glyph, label, onPress }: Action & { icon: LucideIcon }) {
  return (
    <Touchable
      aria-label={`${label} ${SKIP_SECONDS} seconds`}
      onPress={onPress}
      style={styles.button}
    >
      <Glyph color={colors.onDark} size={36} strokeWidth={1.3} />
      <AppText variant="badge" color="onDark" allowFontScaling={false} style={styles.skipLabel}>
        {SKIP_SECONDS}
      </AppText>
    </Touchable>
  );
}

export function PlaybackControls({ playback, isVideo }: { playback: Playback; isVideo: boolean }) {
  const { isPlaying, rate, positionSeconds, durationSeconds, seekTo } = playback;
  const [isRateSheetOpen, setIsRateSheetOpen] = useState(false);
  return (
    <Column gap="none" style={styles.controls}>
      <SeekBar {...{ positionSeconds, durationSeconds }} onSeek={seekTo} />
      <Row justify="space-between">
        <Touchable
          aria-label={`Speed: ${rate}×`}
          onPress={() => setIsRateSheetOpen(true)}
          style={[styles.button, styles.rateButton]}
        >
          <AppText variant="badge" color="onDark" maxFontSizeMultiplier={1.2}>
            {rate}×
          </AppText>
        </Touchable>
        <SkipButton
          icon={RotateCcw}
          label="Back"
          onPress={() => seekTo(positionSeconds - SKIP_SECONDS)}
        />
        <Touchable
          aria-label={isPlaying ? 'Pause' : 'Play'}
          onPress={playback.togglePlayback}
          style={[styles.button, styles.playButton]}
        >
          <Icon icon={isPlaying ? Pause : Play} size={24} />
        </Touchable>
        <SkipButton
          icon={RotateCw}
          label="Forward"
          onPress={() => seekTo(positionSeconds + SKIP_SECONDS)}
        />
        <View style={styles.button}>
          {isVideo && (
            <IconButton
              icon={Maximize}
              label="Full screen"
              tone="onDark"
              isDisabled={playback.status !== 'ready'}
              onPress={playback.enterFullScreen}
            />
          )}
        </View>
      </Row>
      {isRateSheetOpen && (
        <ChoiceSheet
          title="Speed"
          choices={RATE_CHOICES}
          selectedValues={[rate]}
          onSelect={playback.setRate}
          onClose={() => setIsRateSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  rateButton: { backgroundColor: colors.onDarkFill },
  playButton: { width: 56, height: 56, backgroundColor: colors.accent },
  skipLabel: { position: 'absolute' },
});
