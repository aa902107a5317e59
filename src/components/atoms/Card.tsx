import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing, type ColorName, type SpacingName } from '../../theme';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  gap?: SpacingName;
  padding?: SpacingName;
  borderColor?: ColorName;
  /** Makes the whole card one button. It must then hold no other control. */
  onPress?(): unknown;
}

export function Card({
  gap = 'md',
  padding = 'lg',
  borderColor = 'border',
  onPress,
  style,
  ...props
}: PropsWithChildren<Props>) {
  const cardStyle = [
    styles.card,
    { gap: spacing[gap], padding: spacing[padding], borderColor: colors[borderColor] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, backgroundColor: colors.card },
});
