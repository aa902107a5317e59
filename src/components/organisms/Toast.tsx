import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback, type ToastMessage } from '../../context/FeedbackContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Column } from '../atoms/Layout';

const DURATIONS_MS = { success: 2500, error: 5000 };

export function Toast({ message }: { message: ToastMessage }) {
  const { toast } = useFeedback();
  const top = useSafeAreaInsets().top + spacing.md;
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const isError = message.kind === 'error';

  useEffect(() => {
    const timer = setTimeout(() => toast.setState(null), DURATIONS_MS[message.kind]);
    return () => clearTimeout(timer);
  }, [toast, message]);

  return (
    <Column style={[styles.position, { top }]}>
      <Animated.View role="status" style={[styles.toast, isError && styles.error, { opacity }]}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'onDark' : 'accent'} />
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
