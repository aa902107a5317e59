import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useCreateContent, useUpdateContent } from '../../../../api/content';
import type { Schemas } from '../../../../api/types';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  SegmentedControl,
} from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { formatFileSize } from '../../../../utils/fileSizes';
import { joinDetails } from '../../../../utils/text';
import { CONTENT_KINDS } from '../../contentText';
import { useContentDeletion } from '../../hooks/useContentDeletion';
import { useContentForm } from '../contentForm';
import { AudienceFields } from './AudienceFields';
import { BodyField } from './BodyField';
import { FileField } from './FileField';

const KIND_CHOICES = Object.entries(CONTENT_KINDS).map(([kind, { label }]) => ({
  value: kind as Schemas['ContentKind'],
  label,
}));

const SUBMIT_TEXTS = {
  edit: { label: 'Save changes', successMessage: 'Changes saved' },
  publish: { label: 'Publish notes', successMessage: 'Notes published' },
  upload: { label: 'Upload', successMessage: 'Uploading. You can keep using the app.' },
};

/** Edits `content`, or creates an item when it is undefined. */
export function EditorForm({ content }: { content?: Schemas['ContentResponse'] }) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const form = useContentForm(content);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const createMutation = useCreateContent();
  const updateMutation = useUpdateContent();
  const { confirmDeletion, isDeleted } = useContentDeletion();
  const creationText = kind === 'text' ? SUBMIT_TEXTS.publish : SUBMIT_TEXTS.upload;
  const submitText = content ? SUBMIT_TEXTS.edit : creationText;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  const saveContent = form.createSubmitHandler(async ({ file, ...fields }) => {
    await (content
      ? updateMutation.mutateAsync({ id: content.id, ...fields })
      : createMutation.mutateAsync({ file, ...fields }));
    showToast(submitText.successMessage);
    // Copying a large file takes long enough for the teacher to have left already.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function selectKind(selectedKind: Schemas['ContentKind']) {
    if (selectedKind !== kind) {
      form.setValue('kind', selectedKind);
      form.setValue('file', null);
      form.clearErrors(['file', 'body']);
    }
  }

  const header = content ? (
    <Header
      title="Edit lecture"
      subtitle={joinDetails(
        content.fileName ?? CONTENT_KINDS[kind].label,
        formatFileSize(content.sizeBytes),
      )}
      actions={
        <IconButton
          icon={Trash}
          label="Delete lecture"
          tone="danger"
          onPress={() => confirmDeletion(content)}
        />
      }
    />
  ) : (
    <Header title="New lecture" />
  );

  return (
    <FormScreen
      control={control}
      isLeaving={isDeleted}
      header={header}
      footer={
        <Button
          label={submitText.label}
          isBusy={form.formState.isSubmitting}
          onPress={saveContent}
        />
      }
    >
      <Card gap="lg">
        {!content && <SegmentedControl choices={KIND_CHOICES} value={kind} onChange={selectKind} />}
        {!content && kind !== 'text' && <FileField form={form} kind={kind} />}
        <FormTextField control={control} name="title" label="Title" autoCapitalize="sentences" />
        {kind === 'text' && <BodyField control={control} />}
      </Card>
      <AudienceFields form={form} />
    </FormScreen>
  );
}
