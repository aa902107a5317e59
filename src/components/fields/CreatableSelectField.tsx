import Plus from 'lucide-react-native/icons/plus';
import type { Action } from '../atoms/Button';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Layout';
import { Field } from './Field';
import { SelectField, type SelectFieldProps } from './SelectField';

interface Props extends SelectFieldProps<string> {
  createAction: Action;
}

/** A SelectField beside a button that creates a new choice. */
export function CreatableSelectField({ label, error, createAction, ...selectProps }: Props) {
  return (
    <Field label={label} error={error}>
      <Row>
        <SelectField {...selectProps} label={label} isLabelHidden isFlexible />
        <IconButton icon={Plus} {...createAction} />
      </Row>
    </Field>
  );
}
