import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, type ColorName } from '../../theme';
import { generateId } from '../../utils/ids';

interface Props {
  startColor?: ColorName;
  /** The radius of the faint ring in the top right corner. Zero draws none. */
  ringRadius?: number;
}

/** Fills its parent with a diagonal gradient that ends in the darkest navy. */
export function Gradient({ startColor = 'primaryLight', ringRadius = 0 }: Props) {
  const [gradientId] = useState(generateId);
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[startColor]} />
            <Stop offset="1" stopColor={colors.dark} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      {ringRadius > 0 && (
        <Svg
          width={ringRadius * 1.6}
          height={ringRadius * 1.6}
          viewBox="0 0 160 160"
          style={styles.ring}
        >
          <Circle
            cx={130}
            cy={42}
            r={100}
            fill="none"
            stroke={colors.onDark}
            strokeOpacity={0.07}
            strokeWidth={28}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  ring: { position: 'absolute', top: 0, right: 0 },
});
