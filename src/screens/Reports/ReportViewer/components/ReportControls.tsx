import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import type { Schemas } from '../../../../api/types';
import {
  Chip,
  ChipScroller,
  ChoiceSheet,
  FilterChip,
  IconButton,
  SegmentedControl,
} from '../../../../components';
import { toggleItem } from '../../../../utils/arrays';

const DIRECTION_CHOICES = [
  { value: false, label: 'Lowest or A first' },
  { value: true, label: 'Highest or Z first' },
];

interface Props {
  report: Schemas['ReportResponse'];
  settings: Schemas['ReportSettings'];
  onChange(changes: Partial<Schemas['ReportSettings']>): void;
}

function listColumnChoices(report: Props['report']) {
  return report.columns.map(({ key, label }) => ({ value: key, label }));
}

export function FilterBar({ report, settings, onChange }: Props) {
  return (
    <ChipScroller>
      {report.filters.map(({ key, label, choices }) => {
        const selection = settings.filters.find(item => item.startsWith(`${key}:`));
        const otherSelections = settings.filters.filter(item => item !== selection);
        return (
          <FilterChip
            key={key}
            label={label}
            choices={choices}
            value={selection}
            onChange={value =>
              onChange({ filters: value ? [...otherSelections, value] : otherSelections })
            }
          />
        );
      })}
    </ChipScroller>
  );
}

export function SortChip({ report, settings: { sort, descending }, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const choices = listColumnChoices(report);
  return (
    <>
      <Chip
        label={`Sort: ${choices.find(({ value }) => value === sort)?.label}`}
        trailingIcon={descending ? ArrowDown : ArrowUp}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Sort by"
          choices={choices}
          selectedValues={[sort]}
          footer={
            <SegmentedControl
              choices={DIRECTION_CHOICES}
              value={descending}
              onChange={value => onChange({ descending: value })}
            />
          }
          onSelect={value => onChange({ sort: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ColumnsButton({ report, settings: { columns }, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Columns3} label="Choose columns" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title="Columns"
          choices={listColumnChoices(report).slice(1)}
          selectedValues={columns}
          isMultiple
          onSelect={key => onChange({ columns: toggleItem(columns, key) })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
