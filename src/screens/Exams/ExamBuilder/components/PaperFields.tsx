import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Card, FormSwitchField, PickerField, SectionHeader } from '../../../../components';
import { formatCount } from '../../../../utils/text';
import type { ExamFormControl } from '../examForm';
import { QuestionPicker } from './QuestionPicker';

export function PaperFields({ control }: { control: ExamFormControl }) {
  const { field, fieldState } = useController({ control, name: 'questionIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SectionHeader title="Paper" />
      <Card>
        <PickerField
          label="Questions"
          icon={ChevronRight}
          valueText={
            field.value.length > 0 ? formatCount(field.value.length, 'question') : undefined
          }
          error={fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
        <FormSwitchField
          control={control}
          name="shuffleQuestions"
          label="Shuffle questions"
          hint="Each student gets their own order"
        />
        <FormSwitchField
          control={control}
          name="shuffleOptions"
          label="Shuffle options"
          hint="Options like “None of these” stay in place"
        />
      </Card>
      {isPickerOpen && (
        <QuestionPicker
          selectedIds={field.value}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
