import { useWatch } from 'react-hook-form';
import type { Schemas } from '../../../../api/types';
import {
  AddImageButton,
  Card,
  FormSwitchField,
  FormTextField,
  Row,
  SegmentedControl,
  type Choice,
} from '../../../../components';
import type { QuestionForm } from '../questionForm';
import { AttachedImage } from './AttachedImage';
import { NumericKeyFields } from './NumericKeyFields';
import { OptionFields } from './OptionFields';
import { SubjectFields } from './SubjectFields';

type QuestionType = Schemas['QuestionType'];

const TYPE_CHOICES: Choice<QuestionType>[] = [
  { value: 'single', label: 'Single choice' },
  { value: 'multi', label: 'Multiple' },
  { value: 'numeric', label: 'Number' },
];

export function QuestionFields({ form }: { form: QuestionForm }) {
  const { control, getValues, setValue } = form;
  const [type, imageUrl] = useWatch({ control, name: ['type', 'imageUrl'] });
  const setImageUrl = (url: string | null) => setValue('imageUrl', url, { shouldDirty: true });

  function changeType(nextType: QuestionType) {
    const isKeyCompatible = nextType === type || (type === 'single' && nextType === 'multi');
    setValue('correct', isKeyCompatible ? getValues('correct') : []);
    setValue('type', nextType, { shouldDirty: true });
  }

  return (
    <>
      <SegmentedControl choices={TYPE_CHOICES} value={type} onChange={changeType} />
      <SubjectFields form={form} />
      <Card>
        <FormTextField control={control} name="text" label="Question" multiline />
        {imageUrl ? (
          <AttachedImage url={imageUrl} onRemove={() => setImageUrl(null)} />
        ) : (
          <AddImageButton label="Add a picture" onUploaded={setImageUrl} />
        )}
      </Card>
      {type === 'numeric' ? (
        <NumericKeyFields form={form} />
      ) : (
        <OptionFields form={form} isMultiple={type === 'multi'} />
      )}
      <Card>
        <Row gap="md" align="flex-start">
          <FormTextField
            control={control}
            name="marks"
            label="Marks"
            inputMode="decimal"
            isFlexible
          />
          <FormTextField
            control={control}
            name="negative"
            label="Lost if wrong"
            inputMode="decimal"
            isFlexible
          />
        </Row>
        {type === 'multi' && (
          <FormSwitchField
            control={control}
            name="partial"
            label="Partial marks"
            hint="Some of the correct options earn a share, if no wrong one is picked"
          />
        )}
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="explanation"
          label="Explanation"
          hint="Optional. Students see it with the solution."
          multiline
        />
      </Card>
    </>
  );
}
