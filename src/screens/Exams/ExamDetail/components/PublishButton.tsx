import { useExamTransition } from '../../../../api/exams';
import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useBatchNames } from '../../hooks/useBatchNames';

export function PublishButton({ exam }: { exam: Schemas['ExamResponse'] }) {
  const publish = useExamTransition('publish');
  const runAction = useAction();
  const batchNames = useBatchNames(exam.batchIds);
  const { formatWindow } = useFormatters();

  function publishExam() {
    const message = `Students in ${batchNames} can take it ${formatWindow(exam.opensAt, exam.closesAt)}.`;
    runAction(() => publish.mutateAsync(exam.id), {
      confirmation: { title: 'Publish this test?', message, confirmLabel: 'Publish' },
      successMessage: 'Test published',
    });
  }

  return <Button label="Publish test" isBusy={publish.isPending} onPress={publishExam} />;
}
