import { useWatch } from 'react-hook-form';
import { Card, SelectField } from '../../../../components';
import { AnswerPicker } from '../../components/AnswerPicker';
import { NumericKeyFields } from '../../QuestionEditor/components/NumericKeyFields';
import { createOption, type QuestionForm } from '../../QuestionEditor/questionForm';

const COUNT_CHOICES = [2, 3, 4, 5, 6, 7, 8].map(count => ({ value: count, label: String(count) }));

export function PrintedAnswerFields({
  form,
  hasDigitLabels,
}: {
  form: QuestionForm;
  hasDigitLabels: boolean;
}) {
  const [type, options, correct] = useWatch({
    control: form.control,
    name: ['type', 'options', 'correct'],
  });
  const setCorrect = (ids: string[]) => form.setValue('correct', ids, { shouldDirty: true });

  function setOptionCount(length: number) {
    const nextOptions = Array.from({ length }, (_, index) => options[index] ?? createOption());
    form.setValue('options', nextOptions, { shouldDirty: true });
    setCorrect(correct.filter(id => nextOptions.some(option => option.id === id)));
  }

  if (type === 'numeric') {
    return <NumericKeyFields form={form} />;
  }
  return (
    <Card>
      <SelectField
        label="Number of options"
        choices={COUNT_CHOICES}
        value={options.length}
        onChange={setOptionCount}
      />
      <AnswerPicker
        {...{ options, correct, hasDigitLabels }}
        isMultiple={type === 'multi'}
        onChange={setCorrect}
      />
    </Card>
  );
}
