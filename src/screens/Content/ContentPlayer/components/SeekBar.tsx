import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText, Row } from '../../../../components';
import { colors, radii, sizes } from '../../../../theme';
import { clampNumber } from '../../../../utils/numbers';
import { formatClock } from '../../../../utils/text';

export const SKIP_SECONDS = 10;

interface Props {
  positionSeconds: number;
  durationSeconds: number;
  onSeek(positionSeconds: number): void;
}

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: Props) {
  const track = useRef({ pageX: 0, width: 1 });
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;
  const percent = durationSeconds ? Math.min(shownSeconds / durationSeconds, 1) * 100 : 0;

  function getTouchedSeconds({ nativeEvent }: GestureResponderEvent): number {
    const ratio = (nativeEvent.pageX - track.current.pageX) / track.current.width;
    return clampNumber(ratio, 0, 1) * durationSeconds;
  }

  return (
    <Row gap="lg">
      <AppText variant="badge" color="onDark" isTabular>
        {formatClock(shownSeconds)}
      </AppText>
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={Math.round(shownSeconds)}
        aria-valuetext={`${formatClock(shownSeconds)} of ${formatClock(durationSeconds)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(positionSeconds + (actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS))
        }
        onLayout={event => (track.current.width = event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedSeconds(getTouchedSeconds(event));
        }}
        onResponderMove={event => setDraggedSeconds(getTouchedSeconds(event))}
        onResponderRelease={event => {
          onSeek(getTouchedSeconds(event));
          setDraggedSeconds(null);
        }}
        onResponderTerminate={() => setDraggedSeconds(null)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: `${percent}%` }]} />
          <View style={styles.thumb} />
        </View>
      </View>
      <AppText variant="badge" color="onDarkSecondary" isTabular>
        {formatClock(durationSeconds)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  // Without pointer events here, locationX is always relative to the target.
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkFill,
    pointerEvents: 'none',
  },
  played: { height: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: -8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
