import type { ReactNode } from 'react';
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
import { EquationPreview } from './EquationPreview';
import { NumericKeyFields } from './NumericKeyFields';
import { OptionFields } from './OptionFields';
import { SubjectFields } from './SubjectFields';

type QuestionType = Schemas['QuestionType'];

const TYPE_CHOICES: Choice<QuestionType>[] = [
  { value: 'single', label: 'Single choice' },
  { value: 'multi', label: 'Multiple' },
  { value: 'numeric', label: 'Number' },
];

function ContentFields({ form }: { form: QuestionForm }) {
  const { control, setValue } = form;
  const [type, imageUrl] = useWatch({ control, name: ['type', 'imageUrl'] });
  const setImageUrl = (url: string | null) => setValue('imageUrl', url, { shouldDirty: true });
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="text"
          label="Question"
          hint={'For an equation, write TeX like \\(x^2\\).'}
          multiline
        />
        <EquationPreview form={form} name="text" />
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
    </>
  );
}

interface Props {
  form: QuestionForm;
  /** Replaces the fields for the wording and the answer. */
  contentFields?: ReactNode;
}

export function QuestionFields({ form, contentFields }: Props) {
  const { control, getValues, setValue } = form;
  const type = useWatch({ control, name: 'type' });

  function changeType(nextType: QuestionType) {
    const isKeyCompatible = nextType === type || (type === 'single' && nextType === 'multi');
    setValue('correct', isKeyCompatible ? getValues('correct') : []);
    setValue('type', nextType, { shouldDirty: true });
  }

  return (
    <>
      <SegmentedControl choices={TYPE_CHOICES} value={type} onChange={changeType} />
      <SubjectFields form={form} />
      {contentFields || <ContentFields form={form} />}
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
        <EquationPreview form={form} name="explanation" />
      </Card>
    </>
  );
}
