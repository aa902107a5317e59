import Trash from 'lucide-react-native/icons/trash';
import { Column, IconButton, Row } from '../../../../components';
import type { Transfer } from '../../../../modules/transfers/TransferQueue';
import { formatFileSize } from '../../../../utils/fileSizes';
import { joinDetails } from '../../../../utils/text';
import { ContentCard } from '../../components/ContentCard';
import { DownloadProgress } from '../../components/DownloadProgress';
import { describeDownload, formatLength } from '../../contentText';
import { useDownload } from '../../hooks/useDownload';

export function DownloadCard({ download }: { download: Transfer }) {
  const { content } = download;
  const { nextAction, deleteDownload } = useDownload(content);
  const isComplete = download.status === 'complete';
  const details = isComplete
    ? joinDetails(content.subject.name, formatLength(content), formatFileSize(content.sizeBytes))
    : describeDownload(download);
  return (
    <ContentCard
      content={content}
      details={details}
      actions={
        <IconButton
          icon={Trash}
          label={`Delete download: ${content.title}`}
          onPress={deleteDownload}
        />
      }
    >
      {!isComplete && (
        <Row gap="md">
          <Column isFlexible>
            <DownloadProgress download={download} />
          </Column>
          <IconButton
            {...nextAction}
            label={`${nextAction.label}: ${content.title}`}
            tone="accent"
          />
        </Row>
      )}
    </ContentCard>
  );
}
