import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';
import type { ChoiceProps } from './choices';

export function SegmentedControl<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'onDark' : 'textSecondary'} align="center">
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
    paddingHorizontal: 10,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.primary },
});
