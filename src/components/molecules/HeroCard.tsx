import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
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

const styles = StyleSheet.create({
  card: {
    padding: 20,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
  },
  compact: { padding: spacing.lg },
});
