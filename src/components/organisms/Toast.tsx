import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback, type ToastMessage } from '../../context/FeedbackContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Column } from '../atoms/Layout';

const APPEARANCES = {
  success: { icon: CircleCheck, iconColor: 'accent', durationMs: 2500 },
  info: { icon: Info, iconColor: 'onDarkSecondary', durationMs: 4000 },
  error: { icon: CircleAlert, iconColor: 'onDark', durationMs: 5000 },
} as const;

export function Toast({ message }: { message: ToastMessage }) {
  const { toast } = useFeedback();
  const top = useSafeAreaInsets().top + spacing.md;
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const { icon, iconColor, durationMs } = APPEARANCES[message.kind];
  const isError = message.kind === 'error';

  useEffect(() => {
    const timer = setTimeout(() => toast.setState(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, message, durationMs]);

  return (
    <Column style={[styles.position, { top }]}>
      <Animated.View role="status" style={[styles.toast, isError && styles.error, { opacity }]}>
        <Icon icon={icon} color={iconColor} />
        <AppText variant="strong" color="onDark" isFlexible>
          {message.text}
        </AppText>
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
});
