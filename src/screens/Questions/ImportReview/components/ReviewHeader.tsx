import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteQuestionImport } from '../../../../api/questionImports';
import type { Schemas } from '../../../../api/types';
import { Header, IconButton } from '../../../../components';
import type { DialogOptions } from '../../../../context/FeedbackContext';
import { useAction } from '../../../../hooks/useAction';
import { formatCount, joinDetails } from '../../../../utils/text';

const DISCARD_IMPORT_DIALOG: DialogOptions = {
  title: 'Discard this import?',
  message: 'Its drafts and your edits to them are deleted. Questions you added stay in the bank.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

function DiscardButton({ importId }: { importId: string }) {
  const navigation = useNavigation();
  const deleteMutation = useDeleteQuestionImport(importId);
  const runAction = useAction();

  async function discardImport() {
    await deleteMutation.mutateAsync();
    navigation.goBack();
  }

  return (
    <IconButton
      icon={Trash}
      label="Discard import"
      isBusy={deleteMutation.isPending}
      onPress={() =>
        runAction(discardImport, {
          confirmation: DISCARD_IMPORT_DIALOG,
          successMessage: 'Import discarded',
        })
      }
    />
  );
}

export function ReviewHeader({
  questionImport,
}: {
  questionImport?: Schemas['QuestionImportSummary'];
}) {
  const draftCount = questionImport?.draftCount ?? 0;
  return (
    <Header
      title="Review import"
      subtitle={joinDetails(
        questionImport?.fileName,
        draftCount > 0 && formatCount(draftCount, 'question'),
      )}
      actions={questionImport && <DiscardButton importId={questionImport.id} />}
    />
  );
}
