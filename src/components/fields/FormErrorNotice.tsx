import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from '../molecules/Notice';

/** Shows why the last submit failed. It sits by the submit button, which is always visible. */
export function FormErrorNotice<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}) {
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) {
    return null;
  }
  return (
    <Notice tone="danger" message={errors.root?.message ?? 'Check the fields marked in red.'} />
  );
}
