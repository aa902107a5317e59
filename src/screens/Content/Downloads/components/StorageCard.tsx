import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { HeroCard, HeroHeading, ProgressBar } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import type { Transfer } from '../../../../modules/transfers/TransferQueue';
import { formatFileSize } from '../../../../utils/fileSizes';
import { formatCount, joinDetails } from '../../../../utils/text';

export function StorageCard({ downloads }: { downloads: Transfer[] }) {
  const { mediaFiles } = usePlatform();
  const usedBytes = downloads.reduce((sum, download) => sum + download.transferredBytes, 0);
  const { data: freeBytes } = useQuery({
    queryKey: ['free-bytes', usedBytes],
    queryFn: mediaFiles.getFreeBytes,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
  return (
    <HeroCard>
      <HeroHeading
        title={`${formatFileSize(usedBytes)} used`}
        message={joinDetails(
          formatCount(downloads.length, 'download'),
          freeBytes !== undefined && `${formatFileSize(freeBytes)} free on this phone`,
        )}
      />
      <ProgressBar
        label="Storage used"
        ratio={usedBytes / (usedBytes + (freeBytes ?? Infinity))}
        isOnDark
      />
    </HeroCard>
  );
}
