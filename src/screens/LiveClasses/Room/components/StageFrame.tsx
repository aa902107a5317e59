import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Column, Gradient, IconTile } from '../../../../components';
import { colors, radii, spacing } from '../../../../theme';

export interface StageMessageProps {
  /** Without an icon, a spinner shows that the app is working on it. */
  icon?: LucideIcon;
  title: string;
  message?: string;
}

export function StageMessage({
  icon,
  title,
  message,
  isLarge,
}: StageMessageProps & { isLarge?: boolean }) {
  return (
    <Column gap={isLarge ? 'sm' : 'xs'} align="center" aria-live="polite" style={styles.message}>
      {icon ? <IconTile icon={icon} tone="onDark" /> : <ActivityIndicator color={colors.accent} />}
      <AppText variant={isLarge ? 'title' : 'heading'} color="onDark" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant={isLarge ? 'body' : 'caption'} color="onDarkSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

/** The dark area that holds a video or a StageMessage. It takes the free space of its parent. */
export function StageFrame({ topLeft, children }: PropsWithChildren<{ topLeft?: ReactNode }>) {
  return (
    <View style={styles.frame}>
      <Gradient ringRadius={104} />
      {children}
      <View style={styles.topLeft}>{topLeft}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.primaryLight,
    borderRadius: radii.hero,
  },
  topLeft: { position: 'absolute', top: spacing.md, left: spacing.md },
  message: { paddingHorizontal: spacing.md },
});
