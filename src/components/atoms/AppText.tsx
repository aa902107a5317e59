import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for timers and money. */
  isTabular?: boolean;
  /** Takes the free width of a Row and wraps inside it. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isFlexible,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
