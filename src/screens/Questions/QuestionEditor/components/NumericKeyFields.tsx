import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { Card, FormTextField, TextField } from '../../../../components';
import type { QuestionForm } from '../questionForm';

// The numeric keyboard of iOS has no minus sign.
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumericKeyFields({ form: { control } }: { form: QuestionForm }) {
  const { field, fieldState } = useController({ control, name: 'correct' });
  return (
    <Card>
      <TextField
        label="Correct answer"
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        value={field.value[0] ?? ''}
        error={fieldState.error?.message}
        onChangeText={text => field.onChange(text.trim() ? [text] : [])}
      />
      <FormTextField
        control={control}
        name="tolerance"
        label="Allowed margin (±)"
        placeholder="0.01"
        hint="Answers this close to the correct one get full marks."
        keyboardType={SIGNED_NUMBER_KEYBOARD}
      />
    </Card>
  );
}
