import { Animated, StyleSheet, View } from 'react-native';
import { usePulsingOpacity } from '../../hooks/usePulsingOpacity';
import { colors, radii, spacing } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** `cards` and `rows` are lists; `detail` is a hero card above cards. */
export type SkeletonShape = 'cards' | 'rows' | 'detail';

function CardSkeleton() {
  return (
    <Card>
      <View style={[styles.block, styles.badge]} />
      <View style={[styles.block, styles.title]} />
      <View style={[styles.block, styles.caption]} />
    </Card>
  );
}

function RowSkeleton() {
  return (
    <Card padding="md">
      <Row gap="md">
        <View style={[styles.block, styles.tile]} />
        <Column gap="sm" isFlexible>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.caption]} />
        </Column>
      </Row>
    </Card>
  );
}

export function Skeleton({
  shape = 'cards',
  itemCount = 4,
}: {
  shape?: SkeletonShape;
  itemCount?: number;
}) {
  const Item = shape === 'rows' ? RowSkeleton : CardSkeleton;
  const opacity = usePulsingOpacity();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {shape === 'detail' && <View style={styles.hero} />}
      {Array.from({ length: itemCount }, (_, index) => (
        <Item key={index} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  block: { borderRadius: radii.control, backgroundColor: colors.fill },
  badge: { width: 84, height: 22 },
  title: { width: '78%', height: 16 },
  caption: { width: '48%', height: 12 },
  tile: { width: 40, height: 40 },
  hero: { height: 180, borderRadius: radii.hero, backgroundColor: colors.border },
});
