import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors, radii, type ColorName } from '../../theme';
import { clampNumber } from '../../utils/numbers';

interface Props {
  /** From 0 to 1. Other values are clamped, and NaN counts as 0. */
  ratio: number;
  label: string;
  color?: ColorName;
  isOnDark?: boolean;
}

export function ProgressBar({ ratio, label, color = 'accent', isOnDark }: Props) {
  const percent = clampNumber(ratio || 0, 0, 1) * 100;
  const width = useAnimatedNumber(percent, { affectsLayout: true }).interpolate({
    inputRange: [0, 100],
    outputRange: ['0%', '100%'],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, isOnDark && styles.darkTrack]}
    >
      <Animated.View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.fill },
  darkTrack: { backgroundColor: colors.onDarkFill },
  bar: { height: '100%', borderRadius: radii.pill },
});
