import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors } from '../../theme';

const SIZE = 104;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 46, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring for dark backgrounds, filled to `ratio` (0 to 1), around its children. */
export function ProgressRing({ ratio, children }: PropsWithChildren<{ ratio: number }>) {
  const animatedRatio = useAnimatedNumber(ratio, { initialValue: 0, affectsLayout: true });
  const [shownRatio, setShownRatio] = useState(0);

  // A layout effect subscribes before useAnimatedNumber sets the first value.
  useLayoutEffect(() => {
    const listenerId = animatedRatio.addListener(({ value }) => setShownRatio(value));
    return () => animatedRatio.removeListener(listenerId);
  }, [animatedRatio]);

  return (
    <View style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.onDarkFill} />
        {shownRatio > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[shownRatio * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
