import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeleteExam, useExamTransition } from '../../../../api/exams';
import type { Schemas } from '../../../../api/types';
import { ListRow, RowGroup } from '../../../../components';
import type { DialogOptions } from '../../../../context/FeedbackContext';
import { useAction } from '../../../../hooks/useAction';

const WITHDRAW_DIALOG: DialogOptions = {
  title: 'Withdraw this test?',
  message: 'Students will no longer see it. It becomes a draft that you can publish again.',
  confirmLabel: 'Withdraw',
  isDestructive: true,
};

const DELETE_DIALOG: DialogOptions = {
  title: 'Delete this draft?',
  message: 'This can’t be undone. Its questions stay in the bank.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function ExamActions({ exam }: { exam: Schemas['ExamResponse'] }) {
  const navigation = useNavigation();
  const withdrawMutation = useExamTransition('withdraw');
  const deleteMutation = useDeleteExam();
  const runAction = useAction();
  const isDraft = exam.status === 'draft';

  const openPreview = () =>
    navigation.navigate('ExamPreview', { title: exam.title, paper: { ...exam, examId: exam.id } });
  const withdrawExam = () =>
    runAction(() => withdrawMutation.mutateAsync(exam.id), {
      confirmation: WITHDRAW_DIALOG,
      successMessage: 'Test withdrawn',
    });
  const deleteDraft = () =>
    runAction(() => deleteMutation.mutateAsync(exam.id).then(navigation.goBack), {
      confirmation: DELETE_DIALOG,
      successMessage: 'Draft deleted',
    });

  return (
    <RowGroup>
      {exam.questionIds.length > 0 && (
        <ListRow icon={Eye} tone="info" title="Preview as a student" onPress={openPreview} />
      )}
      {!isDraft && !exam.hasAttempts && (
        <ListRow
          icon={Undo2}
          tone="warning"
          title="Withdraw test"
          trailing={null}
          onPress={withdrawExam}
        />
      )}
      {isDraft && (
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete draft"
          trailing={null}
          onPress={deleteDraft}
        />
      )}
    </RowGroup>
  );
}
