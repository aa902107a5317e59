import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { matchesSearch } from '../../utils/text';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Column } from '../atoms/Layout';
import { SelectionMark } from '../atoms/SelectionMark';
import { Touchable } from '../atoms/Touchable';
import { MIN_SEARCHABLE_COUNT, SearchField } from '../fields/SearchField';
import type { Choice } from '../molecules/choices';
import { Sheet } from './Sheet';

interface Props<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValues: readonly Value[];
  /** Keeps the sheet open after a press, so that several choices can be toggled. */
  isMultiple?: boolean;
  emptyMessage?: string;
  footer?: ReactNode;
  onSelect(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValues,
  isMultiple,
  emptyMessage = 'Nothing to choose from yet.',
  footer,
  onSelect,
  onClose,
}: Props<Value>) {
  const [search, setSearch] = useState('');
  const matches = choices.filter(choice => matchesSearch(choice.label, search));

  function selectValue(value: Value) {
    onSelect(value);
    if (!isMultiple) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={footer ?? (isMultiple && <Button label="Done" onPress={onClose} />)}
    >
      {choices.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search" value={search} onChange={setSearch} />
      )}
      {matches.length === 0 && (
        <AppText color="textSecondary">{search ? 'No matches.' : emptyMessage}</AppText>
      )}
      <Column gap="none">
        {matches.map(({ value, label, description }) => (
          <Touchable
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
            style={styles.choice}
          >
            <SelectionMark isSelected={selectedValues.includes(value)} isRound={!isMultiple} />
            <Column gap="none" isFlexible>
              <AppText variant="input">{label}</AppText>
              {description ? (
                <AppText variant="caption" color="textSecondary">
                  {description}
                </AppText>
              ) : null}
            </Column>
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
