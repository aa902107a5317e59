import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { Schemas } from '../../../../api/types';
import { AppText, Button, Card, Column, IconButton, IconTile, Row } from '../../../../components';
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
        <Column gap="xxs" isFlexible>
          <AppText variant="strong">
            {download ? describeDownload(download) : 'Keep it offline'}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(formatFileSize(content.sizeBytes), isComplete && 'Opens offline')}
          </AppText>
        </Column>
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
