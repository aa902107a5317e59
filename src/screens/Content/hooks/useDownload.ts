import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { Schemas } from '../../../api/types';
import type { Action } from '../../../components';
import { useContentServices } from '../../../context/ContentContext';
import { useAction } from '../../../hooks/useAction';
import { useRecord } from './useRecord';

/** The download of `content`, and the action that its status calls for. */
export function useDownload(content: Schemas['ContentSummary']) {
  const { downloads } = useContentServices();
  const download = useRecord(downloads.records, content.id);
  const runAction = useAction();

  const startDownload = () => runAction(() => downloads.startDownload(content));
  const pauseDownload = () => downloads.pauseTransfer(content.id);
  const resumeDownload = () => downloads.resumeTransfer(content.id);
  const deleteDownload = () =>
    runAction(() => downloads.deleteTransfer(content.id), {
      confirmation: {
        title: 'Delete this download?',
        message: `You’ll need a connection to open “${content.title}” again.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      successMessage: 'Download deleted',
    });

  function getNextAction(): Action & { icon: LucideIcon } {
    switch (download?.status) {
      case undefined:
        return { label: 'Download', icon: Download, onPress: startDownload };
      case 'queued':
      case 'active':
        return { label: 'Pause download', icon: Pause, onPress: pauseDownload };
      case 'interrupted':
      case 'paused':
        return { label: 'Resume download', icon: Download, onPress: resumeDownload };
      case 'failed':
        return { label: 'Retry download', icon: RotateCw, onPress: resumeDownload };
      case 'complete':
        return { label: 'Delete download', icon: Trash, onPress: deleteDownload };
    }
  }

  return { download, nextAction: getNextAction(), deleteDownload };
}
