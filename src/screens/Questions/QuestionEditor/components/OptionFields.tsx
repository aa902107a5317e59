import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AddImageButton,
  AppText,
  Button,
  Card,
  Column,
  Divider,
  FieldError,
  FormTextField,
  IconButton,
  OptionMarker,
  Row,
  Touchable,
} from '../../../../components';
import { sizes, spacing } from '../../../../theme';
import { toggleItem } from '../../../../utils/arrays';
import { getOptionLetter } from '../../../../utils/text';
import { createOption, type QuestionForm } from '../questionForm';
import { AttachedImage } from './AttachedImage';
import { EquationPreview } from './EquationPreview';
import { ShuffleFields } from './ShuffleFields';

const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 10;

export function OptionFields({ form, isMultiple }: { form: QuestionForm; isMultiple: boolean }) {
  const { control, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'options', keyName: 'key' });
  const options = useWatch({ control, name: 'options' });
  const { field: correct, fieldState } = useController({ control, name: 'correct' });

  function renderOption({ id, key }: (typeof fields)[number], index: number) {
    const name = `option ${getOptionLetter(index)}`;
    const label = `Option ${getOptionLetter(index)}`;
    const isCorrect = correct.value.includes(id);
    const imageUrl = options[index]?.imageUrl;
    const setImageUrl = (url: string | null) =>
      setValue(`options.${index}.imageUrl`, url, { shouldDirty: true });

    function removeOption() {
      correct.onChange(correct.value.filter(correctId => correctId !== id));
      remove(index);
    }

    return (
      <Column key={key} gap="xs">
        <Row>
          <Touchable
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={`Mark ${name} correct`}
            aria-checked={isCorrect}
            onPress={() => correct.onChange(isMultiple ? toggleItem(correct.value, id) : [id])}
            style={styles.marker}
          >
            <OptionMarker
              index={index}
              isMultiple={isMultiple}
              appearance={isCorrect ? 'correct' : 'plain'}
            />
            <AppText variant="label" color={isCorrect ? 'success' : 'textSecondary'}>
              {isCorrect ? 'Correct' : 'Mark correct'}
            </AppText>
          </Touchable>
          <AddImageButton label={`Add a picture to ${name}`} isIconOnly onUploaded={setImageUrl} />
          {fields.length > MIN_OPTION_COUNT && (
            <IconButton icon={X} label={`Remove ${name}`} onPress={removeOption} />
          )}
        </Row>
        <FormTextField
          control={control}
          name={`options.${index}.text`}
          label={label}
          placeholder={label}
          isLabelHidden
          onChangeText={() => resetShuffleFlags(form, index)}
        />
        <EquationPreview form={form} name={`options.${index}.text`} />
        {imageUrl && <AttachedImage url={imageUrl} onRemove={() => setImageUrl(null)} />}
      </Column>
    );
  }

  return (
    <Card>
      <AppText variant="strong">Options</AppText>
      {fields.map(renderOption)}
      <FieldError message={fieldState.error?.message} />
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          label="Add an option"
          icon={Plus}
          variant="outline"
          onPress={() => append(createOption())}
        />
      )}
      <Divider />
      <ShuffleFields form={form} />
    </Card>
  );
}

/** New text may need other flags, so those that are off go back to being detected. */
function resetShuffleFlags({ getValues, setValue }: QuestionForm, optionIndex: number) {
  for (const name of ['keepsOptionOrder', `options.${optionIndex}.keepsPosition`] as const) {
    setValue(name, getValues(name) || null);
  }
}

const styles = StyleSheet.create({
  marker: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
