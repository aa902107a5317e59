import { useWatch } from 'react-hook-form';
import { useDetectedOptionFlags } from '../../../../api/questions';
import { SelectField, SwitchField } from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { getOptionLetter } from '../../../../utils/text';
import type { QuestionForm } from '../questionForm';

/** Shows the flags that the server detects, until the teacher sets them. */
export function ShuffleFields({ form: { control, setValue } }: { form: QuestionForm }) {
  const [options, chosenOrderFlag, imageUrl] = useWatch({
    control,
    name: ['options', 'keepsOptionOrder', 'imageUrl'],
  });
  const { data: detected } = useDetectedOptionFlags({
    optionTexts: useDebouncedValue(options).map(option => option.text),
    hasImage: imageUrl !== null,
  });
  const keepsOptionOrder = chosenOrderFlag ?? detected?.keepsOptionOrder ?? false;
  const pinnedIds = options
    .filter((option, index) => option.keepsPosition ?? detected?.keepsPosition[index])
    .map(option => option.id);

  function pinOptions(ids: string[]) {
    options.forEach(({ id }, index) =>
      setValue(`options.${index}.keepsPosition`, ids.includes(id), { shouldDirty: true }),
    );
  }

  return (
    <>
      <SwitchField
        label="Never shuffle these options"
        hint="For options like “Both A and B”, or ones printed in the picture"
        value={keepsOptionOrder}
        onChange={value => setValue('keepsOptionOrder', value, { shouldDirty: true })}
      />
      {!keepsOptionOrder && (
        <SelectField
          label="Options that stay in place"
          hint="For options like “None of these”."
          choices={options.map(({ id, text }, index) => ({
            value: id,
            label: `Option ${getOptionLetter(index)}`,
            description: text,
          }))}
          value={pinnedIds}
          onChange={pinOptions}
        />
      )}
    </>
  );
}
