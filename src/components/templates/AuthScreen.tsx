import { useRef, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Gradient } from '../atoms/Gradient';
import { Column } from '../atoms/Layout';
import { Logo } from '../atoms/Logo';

/** The frame of the screens before sign-in: the brand above a white panel. */
export function AuthScreen({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        // When the keyboard shrinks the view, this keeps the field and its button visible.
        onLayout={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <Column
          justify="center"
          style={[styles.brand, { minHeight: height * 0.48, paddingTop: insets.top + spacing.xl }]}
        >
          <Gradient ringRadius={160} />
          <Column>
            <Logo size={64} />
          </Column>
          <AppText variant="display" color="onDark">
            Chalkline
          </AppText>
          <AppText variant="question" color="onDarkSecondary">
            Your tests, lectures and live classes, in&nbsp;one&nbsp;place.
          </AppText>
        </Column>
        <Column gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Column gap="sm">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  brand: {
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.sheet + spacing.lg,
    backgroundColor: colors.primary,
  },
  panel: {
    marginTop: -radii.sheet,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
