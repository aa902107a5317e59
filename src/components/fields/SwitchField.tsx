import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../atoms/Touchable';
import { TitleBlock } from '../molecules/TitleBlock';

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps) {
  const translateX = useAnimatedNumber(value ? 20 : 0);
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TitleBlock title={label} caption={hint} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
});
