import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { getErrorMessage, getFieldErrorMessage } from '../api/errorMessages';
import { ApiError } from '../services/errors';

function showSubmitError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
) {
  const fieldErrors = (error instanceof ApiError ? error.fieldErrors : []).filter(
    ({ field }) => field && form.getValues(field as Path<Input>) !== undefined,
  );
  for (const { field, code } of fieldErrors) {
    form.setError(
      field as Path<Input>,
      { message: getFieldErrorMessage(code) },
      { shouldFocus: true },
    );
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}

/** A react-hook-form form. Name fields as the API does, so that its errors appear beside them. */
export function useAppForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<Input>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: valibotResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });

  /** Returns a handler that validates, calls `onSubmit`, and shows what it throws on the form. */
  function createSubmitHandler(onSubmit: (values: Output) => Promise<unknown> | void) {
    const submitValidValues = async (values: Output) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showSubmitError(form, error);
      }
    };
    return () => form.handleSubmit(submitValidValues)();
  }

  return { ...form, createSubmitHandler };
}
