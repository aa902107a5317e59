import { useState } from 'react';
import { toggleItem } from '../../utils/arrays';
import type { Choice } from '../molecules/choices';
import { ChoiceSheet } from '../organisms/ChoiceSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type ChoiceValue = string | number | null;

export interface SelectFieldProps<Value extends ChoiceValue | ChoiceValue[]> extends FieldProps {
  choices: readonly Choice<ChoiceValue>[];
  /** An array makes the field a multiple selection. */
  value: Value;
  emptyMessage?: string;
  isDisabled?: boolean;
  onChange(value: Value): void;
}

export function SelectField<Value extends ChoiceValue | ChoiceValue[]>({
  choices,
  value,
  emptyMessage,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const isMultiple = Array.isArray(value);
  const selectedValues: ChoiceValue[] = isMultiple ? value : [value as ChoiceValue];
  const labels = choices
    .filter(choice => selectedValues.includes(choice.value))
    .map(choice => choice.label);
  return (
    <>
      <PickerField {...fieldProps} valueText={labels.join(', ')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={fieldProps.label}
          {...{ choices, selectedValues, isMultiple, emptyMessage }}
          onSelect={choice =>
            onChange((isMultiple ? toggleItem(selectedValues, choice) : choice) as Value)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
