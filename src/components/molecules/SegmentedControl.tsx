import { useState } from 'react';
import { Animated, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';
import type { ChoiceProps } from './choices';

function SelectionIndicator({ layout }: { layout: LayoutRectangle }) {
  const left = useAnimatedNumber(layout.x, { affectsLayout: true });
  const width = useAnimatedNumber(layout.width, { affectsLayout: true });
  return <Animated.View style={[styles.selected, styles.indicator, { left, width }]} />;
}

export function SegmentedControl<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  const [layoutsByIndex, setLayoutsByIndex] = useState<Record<number, LayoutRectangle>>({});
  // Until it is measured, the selected segment draws its own fill.
  const selectedLayout = layoutsByIndex[choices.findIndex(choice => choice.value === value)];
  return (
    <View role="tablist" style={styles.track}>
      {selectedLayout && <SelectionIndicator layout={selectedLayout} />}
      {choices.map((choice, index) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(choice.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayoutsByIndex(layouts => ({ ...layouts, [index]: layout }))
            }
            style={[styles.segment, isSelected && !selectedLayout && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onDark' : 'textSecondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  selected: { borderRadius: 9, backgroundColor: colors.primary },
  indicator: { position: 'absolute', top: spacing.xs, bottom: spacing.xs },
});
