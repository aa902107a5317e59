/** The fields, bound to a form from useAppForm. */
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

type Bound<Props, Input extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Bound<TextFieldProps, Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectFieldProps<string>, Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormSwitchField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchFieldProps, Input, Output>) {
  const { field } = useController({ control, name });
  return <SwitchField {...props} value={field.value} onChange={field.onChange} />;
}
