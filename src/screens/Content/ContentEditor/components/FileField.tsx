import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../../api/errorMessages';
import { Field, fieldStyles, IconTile, TitleBlock, Touchable } from '../../../../components';
import { spacing } from '../../../../theme';
import { formatFileSize } from '../../../../utils/fileSizes';
import { joinDetails } from '../../../../utils/text';
import { CONTENT_KINDS } from '../../contentText';
import {
  MAX_BYTES_BY_KIND,
  useContentFilePicker,
  type FileKind,
} from '../../hooks/useContentFilePicker';
import type { ContentForm } from '../contentForm';

// The formats that every phone opens.
const FORMAT_NAMES = { video: 'MP4 or MOV', audio: 'MP3, M4A or WAV', image: 'JPEG, PNG or WebP' };

export function FileField({ form, kind }: { form: ContentForm; kind: FileKind }) {
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const pickFile = useContentFilePicker();
  const file = field.value;

  async function chooseFile() {
    try {
      const pickedFile = await pickFile(kind);
      if (!pickedFile) {
        return;
      }
      field.onChange(pickedFile);
      form.clearErrors('file');
      if (!form.getValues('title')) {
        form.setValue('title', pickedFile.name.replace(/\.\w+$/, ''), { shouldValidate: true });
      }
    } catch (error) {
      form.setError('file', { message: getErrorMessage(error) });
    }
  }

  return (
    <Field label="File" isLabelHidden error={fieldState.error?.message}>
      <Touchable
        onPress={chooseFile}
        style={[
          fieldStyles.box,
          styles.box,
          !file && !fieldState.invalid && styles.emptyBox,
          fieldState.invalid && fieldStyles.invalidBox,
        ]}
      >
        <IconTile icon={file ? CONTENT_KINDS[kind].icon : CloudUpload} tone="accent" />
        <TitleBlock
          title={file?.name ?? 'Choose a file'}
          caption={
            file
              ? joinDetails(formatFileSize(file.sizeBytes), 'Tap to change')
              : `${FORMAT_NAMES[kind]}, up to ${formatFileSize(MAX_BYTES_BY_KIND[kind])}`
          }
          numberOfLines={2}
        />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.lg },
  emptyBox: { borderStyle: 'dashed' },
});
