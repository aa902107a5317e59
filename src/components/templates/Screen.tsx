import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefresh } from '../../hooks/useRefresh';
import { colors, spacing } from '../../theme';
import { Column } from '../atoms/Layout';
import { ConnectionBanner } from '../molecules/ConnectionBanner';

export interface ScreenProps {
  header: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** A screen's frame. Its child is the scrolling body: a ScrollBody, a List or a PagedList. */
export function Screen({ header, footer, children }: PropsWithChildren<ScreenProps>) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    // Android draws edge to edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ConnectionBanner />
      <Column gap="none" isFlexible>
        {children}
      </Column>
      {footer && <Column style={[styles.footer, { paddingBottom }]}>{footer}</Column>}
    </KeyboardAvoidingView>
  );
}

export function ScrollBody({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?(): Promise<unknown> }>) {
  const paddingBottom = useBottomInset();
  const refreshProps = useRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.body, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { gap: spacing.md, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
