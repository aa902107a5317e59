import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'onDark' },
  accent: { fill: 'accent', border: 'accent', text: 'text' },
  soft: { fill: 'accentSoft', border: 'accentSoft', text: 'text' },
  outline: { fill: 'card', border: 'controlBorder', text: 'primary' },
  danger: { fill: 'danger', border: 'danger', text: 'onDark' },
  dangerOutline: { fill: 'card', border: 'dangerBorder', text: 'danger' },
  onDark: { fill: 'onDarkFill', border: 'transparent', text: 'onDark' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

/** A label and what pressing it does. */
export interface Action {
  label: string;
  onPress(): unknown;
}

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when a list repeats the same label. */
  accessibilityLabel?: string;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the free width of a Row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isSmall,
  isBusy,
  isDisabled,
  isFlexible,
}: Props) {
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      hitSlop={isSmall ? spacing.xs : undefined}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isSmall && styles.small,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} color={text} size={18} />
      )}
      <AppText
        variant={isSmall ? 'label' : 'strong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  small: { minHeight: 36 },
  // minWidth keeps a one-word label unbroken when a longer button shares the row.
  flexible: { flexGrow: 1, flexShrink: 1, minWidth: 92 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
