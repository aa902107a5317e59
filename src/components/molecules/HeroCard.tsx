import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Gradient } from '../atoms/Gradient';
import { Column } from '../atoms/Layout';

export function HeroCard({ isCompact, children }: PropsWithChildren<{ isCompact?: boolean }>) {
  return (
    <Column style={[styles.card, isCompact && styles.compact]}>
      <Gradient ringRadius={104} />
      {children}
    </Column>
  );
}

export function HeroHeading({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs">
      <AppText variant="title" color="onDark">
        {title}
      </AppText>
      <AppText color="onDarkSecondary">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 20,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
  },
  compact: { padding: spacing.lg },
});
