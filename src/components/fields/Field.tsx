import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Layout';

export interface FieldProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a Row with other fields. */
  isFlexible?: boolean;
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <AppText variant="label" color="danger" role="alert">
      {message}
    </AppText>
  ) : null;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="sm" isFlexible={isFlexible}>
      {!isLabelHidden && <AppText variant="strong">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});
