import type { Schemas } from '../../api/types';
import { toggleItem } from '../../utils/arrays';
import { Column } from '../atoms/Layout';
import { NumericKeypad } from './NumericKeypad';
import { OptionRow } from './OptionRow';

interface Props {
  question: Schemas['StudentQuestion'];
  values: string[];
  onChange(values: string[]): void;
}

export function AnswerInput({ question, values, onChange }: Props) {
  if (question.type === 'numeric') {
    return (
      <NumericKeypad
        key={question.id}
        value={values[0] ?? ''}
        onChange={value => onChange(value ? [value] : [])}
      />
    );
  }
  const isMultiple = question.type === 'multi';
  return (
    <Column gap="sm" role={isMultiple ? 'group' : 'radiogroup'}>
      {question.options.map((option, index) => (
        <OptionRow
          key={option.id}
          option={option}
          index={index}
          isMultiple={isMultiple}
          appearance={values.includes(option.id) ? 'selected' : 'plain'}
          onPress={() => onChange(isMultiple ? toggleItem(values, option.id) : [option.id])}
        />
      ))}
    </Column>
  );
}
