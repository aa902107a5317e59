import type { PropsWithChildren } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useFeedback } from '../../context/FeedbackContext';
import { DISCARD_DIALOG } from '../../hooks/useDiscardPrompt';
import { Button } from '../atoms/Button';
import { Notice } from '../molecules/Notice';
import { Sheet } from '../organisms/Sheet';

interface Props<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  title: string;
  submitLabel: string;
  onSubmit(): unknown;
  onClose(): void;
}

/** A short form in a bottom sheet. */
export function FormSheet<Input extends FieldValues, Output>({
  control,
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<Props<Input, Output>>) {
  const { requestConfirmation } = useFeedback();
  const { errors, isDirty, isSubmitting } = useFormState({ control });

  async function closeSheet() {
    if (!isDirty || (await requestConfirmation(DISCARD_DIALOG))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={
        <>
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
