import type { LucideIcon } from 'lucide-react-native';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Field, fieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isFlexible,
  icon,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, isLabelHidden, hint, error, isFlexible }}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {icon && <Icon icon={icon} color="primary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, inputProps.multiline && inputStyles.multiline, style]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, verticalAlign: 'top' },
});
