import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { Schemas } from '../../../../api/types';
import { Button, Card, IconButton, IconTile, Row, TitleBlock } from '../../../../components';
import { formatFileSize } from '../../../../utils/fileSizes';
import { joinDetails } from '../../../../utils/text';
import { DownloadProgress } from '../../components/DownloadProgress';
import { describeDownload } from '../../contentText';
import { useDownload } from '../../hooks/useDownload';

/** What a student can do with the open content. */
export function StudentActions({ content }: { content: Schemas['ContentSummary'] }) {
  const { download, nextAction } = useDownload(content);
  const isComplete = download?.status === 'complete';
  return (
    <Card padding="md">
      <Row gap="md">
        <IconTile
          icon={isComplete ? CircleCheck : HardDrive}
          tone={isComplete ? 'success' : 'neutral'}
        />
        <TitleBlock
          title={download ? describeDownload(download) : 'Keep it offline'}
          caption={joinDetails(formatFileSize(content.sizeBytes), isComplete && 'Opens offline')}
        />
        {download ? (
          <IconButton {...nextAction} />
        ) : (
          <Button {...nextAction} variant="soft" isSmall />
        )}
      </Row>
      {download && <DownloadProgress download={download} />}
    </Card>
  );
}
