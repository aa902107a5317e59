import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useExamTransition, useReleaseStatus } from '../../../../api/exams';
import { Notice } from '../../../../components';
import type { DialogOptions } from '../../../../context/FeedbackContext';
import { useAction } from '../../../../hooks/useAction';
import { useFormatters } from '../../../../hooks/useFormatters';

const RELEASE_DIALOG: DialogOptions = {
  title: 'Release the solutions now?',
  message: 'Some students were locked out or cut off. After this, you can’t give them more time.',
  confirmLabel: 'Release',
};

export function ReleaseNotice({ examId }: { examId: string }) {
  const { data: status } = useReleaseStatus(examId);
  const releaseMutation = useExamTransition('release');
  const runAction = useAction();
  const { formatDateTime } = useFormatters();
  const releaseNow = () =>
    runAction(() => releaseMutation.mutateAsync(examId), {
      confirmation: RELEASE_DIALOG,
      successMessage: 'Solutions released',
    });

  if (!status) {
    return null;
  }
  if (status.releasedAt) {
    return (
      <Notice
        tone="success"
        icon={LockOpen}
        message={`Solutions were released ${formatDateTime(status.releasedAt)}.`}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon={Lock}
      message={`Students get the solutions ${formatDateTime(status.expectedAt)}.`}
      action={status.canReleaseNow ? { label: 'Release now', onPress: releaseNow } : undefined}
    />
  );
}
