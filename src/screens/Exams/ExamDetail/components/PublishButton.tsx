import { useExamTransition } from '../../../../api/exams';
import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useBatchNameFormatter } from '../../../Setup/hooks/useBatchNameFormatter';

export function PublishButton({ exam }: { exam: Schemas['ExamResponse'] }) {
  const publishMutation = useExamTransition('publish');
  const runAction = useAction();
  const formatBatchNames = useBatchNameFormatter();
  const { formatWindow } = useFormatters();

  function publishExam() {
    const message = `Students in ${formatBatchNames(exam.batchIds)} can take it ${formatWindow(exam.opensAt, exam.closesAt)}.`;
    runAction(() => publishMutation.mutateAsync(exam.id), {
      confirmation: { title: 'Publish this test?', message, confirmLabel: 'Publish' },
      successMessage: 'Test published',
    });
  }

  return <Button label="Publish test" isBusy={publishMutation.isPending} onPress={publishExam} />;
}
