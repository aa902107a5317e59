import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTabScreen } from '../../hooks/useIsTabScreen';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Column, Row } from '../atoms/Layout';

/** The bar at the top of a screen. It clears the status bar and sets that bar's style. */
export function HeaderBar({ isDark, children }: PropsWithChildren<{ isDark?: boolean }>) {
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const isFocused = useIsFocused();
  return (
    <Column style={[styles.bar, isDark && styles.darkBar, { paddingTop }]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {children}
    </Column>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** Exam and live screens are dark. */
  isDark?: boolean;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** A tab gets a large title; any other screen gets a back button. Children go below the title. */
export function Header({
  title,
  subtitle,
  isDark,
  leading,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const backButton = !isTabScreen && (
    <IconButton
      icon={ArrowLeft}
      label="Back"
      tone={isDark ? 'onDark' : 'neutral'}
      onPress={navigation.goBack}
    />
  );
  return (
    <HeaderBar isDark={isDark}>
      <Row gap="md" style={styles.titleRow}>
        {leading ?? backButton}
        <Column gap="none" isFlexible>
          <AppText
            variant={isTabScreen && !subtitle ? 'title' : 'heading'}
            color={isDark ? 'onDark' : 'text'}
            role="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={isDark ? 'onDarkSecondary' : 'textSecondary'}
              numberOfLines={isTabScreen ? 1 : 2}
            >
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  darkBar: { borderColor: colors.dark, backgroundColor: colors.dark },
  titleRow: { minHeight: sizes.touchTarget },
});
