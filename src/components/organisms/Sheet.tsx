import X from 'lucide-react-native/icons/x';
import { useRef, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../../context/createRequiredContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Column, Row } from '../atoms/Layout';
import { FeedbackHost } from './FeedbackHost';

const [SheetScrollContext, useSheetScrollView] =
  createRequiredContext<RefObject<ScrollView | null>>('SheetScrollContext');

export { useSheetScrollView };

interface Props {
  title: string;
  footer?: ReactNode;
  onClose(): void;
}

/** A bottom sheet that is open for as long as it is mounted. Its content scrolls. */
export function Sheet({ title, footer, onClose, children }: PropsWithChildren<Props>) {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = useAnimatedNumber(0, { initialValue: 320 });
  const position = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom,
    transform: [{ translateY }],
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <FeedbackHost>
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]} />
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View style={[styles.sheet, position]}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <AppText variant="title" role="heading" isFlexible>
                {title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
            <ScrollView
              ref={scrollView}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.section, Boolean(footer) && styles.bodyAboveFooter]}
            >
              <SheetScrollContext value={scrollView}>{children}</SheetScrollContext>
            </ScrollView>
            {footer && <Column style={[styles.section, styles.footer]}>{footer}</Column>}
          </Animated.View>
        </KeyboardAvoidingView>
      </FeedbackHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  bodyAboveFooter: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
});
