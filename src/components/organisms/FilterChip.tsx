import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from '../atoms/Chip';
import type { ChoiceProps } from '../molecules/choices';
import { ChoiceSheet } from './ChoiceSheet';

/** A chip that opens a sheet of choices. Undefined stands for "All". */
export function FilterChip<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value | undefined> & { label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find(choice => choice.value === value);
  return (
    <>
      <Chip
        label={selectedChoice?.label ?? label}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={[{ value: undefined, label: 'All' }, ...choices]}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
