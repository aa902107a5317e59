import { getCodeMessage } from '../../../api/errorMessages';
import { Notice, ProgressBar } from '../../../components';
import type { Transfer } from '../../../modules/transfers/TransferQueue';
import { getTransferRatio } from '../contentText';

/** The progress of an unfinished download, or the cause of its failure. */
export function DownloadProgress({ download }: { download: Transfer }) {
  if (download.errorCode) {
    return <Notice tone="danger" message={getCodeMessage(download.errorCode)} />;
  }
  if (download.status === 'complete') {
    return null;
  }
  return (
    <ProgressBar
      label={`Download of ${download.content.title}`}
      ratio={getTransferRatio(download)}
      color={download.status === 'active' ? 'accent' : 'inputBorder'}
    />
  );
}
