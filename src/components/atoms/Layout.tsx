import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, spacing, type SpacingName } from '../../theme';

interface Props extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }: Props) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ canWrap, style, ...props }: Props & { canWrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, canWrap && styles.wrapping, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
