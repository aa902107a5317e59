import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { Field, fieldStyles, type FieldProps } from './Field';

interface Props extends FieldProps {
  valueText: string | undefined;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field that shows a value and opens a picker for it. */
export function PickerField({
  valueText,
  icon = ChevronDown,
  isDisabled,
  onPress,
  ...fieldProps
}: Props) {
  const text = valueText || 'Choose';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalidBox]}
      >
        <AppText
          variant="input"
          color={valueText && !isDisabled ? 'text' : 'textSecondary'}
          numberOfLines={2}
          isFlexible
        >
          {text}
        </AppText>
        {!isDisabled && <Icon icon={icon} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}
