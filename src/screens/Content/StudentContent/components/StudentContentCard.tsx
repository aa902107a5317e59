import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { Badge, Icon, Touchable } from '../../../../components';
import { useContentServices } from '../../../../context/ContentContext';
import { sizes, spacing } from '../../../../theme';
import { formatFileSize } from '../../../../utils/fileSizes';
import { formatPercent, joinDetails } from '../../../../utils/text';
import { ContentCard } from '../../components/ContentCard';
import { DownloadProgress } from '../../components/DownloadProgress';
import { describeDownload, formatLength, getTransferRatio } from '../../contentText';
import { useDownload } from '../../hooks/useDownload';
import { useRecord } from '../../hooks/useRecord';

export function StudentContentCard({ content }: { content: Schemas['ContentSummary'] }) {
  const { download, nextAction } = useDownload(content);
  const localView = useRecord(useContentServices().viewHistory.records, content.id);

  function formatDetails() {
    if (download && download.status !== 'complete') {
      return describeDownload(download);
    }
    const size = content.kind !== 'text' && formatFileSize(content.sizeBytes);
    return joinDetails(content.subject.name, formatLength(content), download ? 'Downloaded' : size);
  }

  function renderDownloadStatus() {
    if (!download || download.status === 'failed') {
      return <Icon icon={nextAction.icon} size={22} />;
    }
    if (download.status === 'complete') {
      return <Icon icon={CircleCheck} color="success" size={22} />;
    }
    return <Badge icon={nextAction.icon} label={formatPercent(getTransferRatio(download))} />;
  }

  return (
    <ContentCard
      content={content}
      details={formatDetails()}
      isNew={content.isNew && !localView && !download}
      actions={
        <Touchable
          aria-label={`${nextAction.label}: ${content.title}`}
          onPress={nextAction.onPress}
          style={styles.downloadButton}
        >
          {renderDownloadStatus()}
        </Touchable>
      }
    >
      {download?.status === 'failed' && <DownloadProgress download={download} />}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  downloadButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.xs,
  },
});
