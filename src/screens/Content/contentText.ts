import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import type { Schemas } from '../../api/types';
import type { Transfer } from '../../modules/transfers/TransferQueue';
import { formatSizeProgress } from '../../utils/fileSizes';
import { formatTimeSpan, joinDetails } from '../../utils/text';

export const CONTENT_KINDS: Record<Schemas['ContentKind'], { label: string; icon: LucideIcon }> = {
  video: { label: 'Video', icon: Play },
  audio: { label: 'Audio', icon: Headphones },
  image: { label: 'Picture', icon: Image },
  text: { label: 'Notes', icon: FileText },
};

/** "42 min", or the kind's name for content that has no duration. */
export function formatLength({ kind, durationSeconds }: Schemas['ContentSummary']): string {
  return durationSeconds ? formatTimeSpan(durationSeconds * 1000) : CONTENT_KINDS[kind].label;
}

export function getTransferRatio({ transferredBytes, content }: Transfer): number {
  return transferredBytes / content.sizeBytes;
}

export function describeDownload({ status, transferredBytes, content }: Transfer): string {
  const progress = formatSizeProgress(transferredBytes, content.sizeBytes);
  return {
    queued: 'Waiting to download',
    active: joinDetails('Downloading', progress),
    interrupted: joinDetails('Paused', progress),
    paused: joinDetails('Paused', progress),
    failed: 'Download failed',
    complete: 'Downloaded',
  }[status];
}

export function describeUpload(upload: Transfer): string {
  const { status, transferredBytes, bytesPerSecond, content } = upload;
  const progress = formatSizeProgress(transferredBytes, content.sizeBytes);
  const timeLeft = bytesPerSecond
    ? `${formatTimeSpan(((content.sizeBytes - transferredBytes) / bytesPerSecond) * 1000)} left`
    : 'Uploading';
  return {
    queued: 'Waiting to upload',
    active: joinDetails(timeLeft, progress),
    interrupted: joinDetails('Waiting for a connection', progress),
    paused: joinDetails('Paused', progress),
    failed: 'Upload failed',
    complete: 'Uploaded',
  }[status];
}
