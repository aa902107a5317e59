import Trash from 'lucide-react-native/icons/trash';
import { useDeleteSetupRecord, type SetupCollection } from '../../../api/institute';
import { Button } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { capitalizeFirst } from '../../../utils/text';

const NOUNS: Record<SetupCollection, string> = {
  subjects: 'subject',
  classrooms: 'classroom',
  batches: 'batch',
};

interface Props {
  collection: SetupCollection;
  record: { id: string; name: string };
  onDeleted(): void;
}

export function DeleteRecordButton({ collection, record, onDeleted }: Props) {
  const deleteMutation = useDeleteSetupRecord(collection);
  const runAction = useAction();
  const noun = NOUNS[collection];
  const deleteRecord = () =>
    runAction(() => deleteMutation.mutateAsync(record.id).then(onDeleted), {
      confirmation: {
        title: `Delete ${record.name}?`,
        message: `The ${noun} is removed for everyone. This can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      successMessage: `${capitalizeFirst(noun)} deleted`,
    });
  return (
    <Button
      label={`Delete ${noun}`}
      icon={Trash}
      variant="dangerOutline"
      isBusy={deleteMutation.isPending}
      onPress={deleteRecord}
    />
  );
}
