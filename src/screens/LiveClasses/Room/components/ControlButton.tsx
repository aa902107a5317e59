import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, type Action } from '../../../../components';
import { colors, radii, sizes, spacing } from '../../../../theme';

interface Props extends Action {
  icon: LucideIcon;
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A round button with its label below, for the dark control bar. */
export function ControlButton({ icon, label, onPress, isActive, isDisabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, isActive && styles.activeCircle]}>
        <Icon icon={icon} color={isActive ? 'text' : 'onDark'} />
      </View>
      <AppText variant="caption" color="onDarkSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  circle: {
    width: 56,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkFill,
  },
  activeCircle: { backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
});
