import { useDeleteContent } from '../../../api/content';
import type { Schemas } from '../../../api/types';
import { useAction } from '../../../hooks/useAction';

/** Deleting unfinished content is how its upload is cancelled. */
export function useContentDeletion() {
  const deleteMutation = useDeleteContent();
  const runAction = useAction();

  function confirmDeletion({ id, title, status }: Schemas['ContentSummary']) {
    const isReady = status === 'ready';
    const dialog = isReady
      ? {
          title: 'Delete this lecture?',
          message: `Students will no longer be able to open “${title}”. This can’t be undone.`,
          confirmLabel: 'Delete',
        }
      : {
          title: 'Cancel this upload?',
          message: `What has been sent of “${title}” will be deleted.`,
          confirmLabel: 'Cancel upload',
          cancelLabel: 'Keep it',
        };
    return runAction(() => deleteMutation.mutateAsync(id), {
      confirmation: { ...dialog, isDestructive: true },
      successMessage: isReady ? 'Lecture deleted' : 'Upload cancelled',
    });
  }

  return { confirmDeletion, isDeleted: deleteMutation.isSuccess };
}
