import type { PropsWithChildren } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { FormErrorNotice } from '../fields/FormErrorNotice';
import { Screen, ScrollBody, type ScreenProps } from './Screen';

interface Props<Input extends FieldValues, Output> extends ScreenProps {
  control: Control<Input, unknown, Output>;
  /** Skips the prompt, for when the record is being deleted. */
  isLeaving?: boolean;
}

/** A scrolling form that reports a failed submit and asks before discarding changes. */
export function FormScreen<Input extends FieldValues, Output>({
  control,
  isLeaving,
  header,
  footer,
  children,
}: PropsWithChildren<Props<Input, Output>>) {
  const { isDirty, isSubmitting } = useFormState({ control });
  // A submit handler leaves the screen while isSubmitting is still true.
  useDiscardPrompt(isDirty && !isSubmitting && !isLeaving);
  return (
    <Screen
      header={header}
      footer={
        <>
          <FormErrorNotice control={control} />
          {footer}
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
