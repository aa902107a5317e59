import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  isSelected?: boolean;
  role?: 'button' | 'tab';
  trailingIcon?: LucideIcon;
}

export function Chip({ label, onPress, isSelected = false, role = 'button', trailingIcon }: Props) {
  const color = isSelected ? 'onDark' : 'primary';
  return (
    <Touchable role={role} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { maxWidth: 220 },
});
