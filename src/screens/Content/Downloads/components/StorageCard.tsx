import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { AppText, Column, HeroCard, ProgressBar } from '../../../../components';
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
      <Column gap="xs">
        <AppText variant="title" color="onDark">
          {formatFileSize(usedBytes)} used
        </AppText>
        <AppText color="onDarkSecondary">
          {joinDetails(
            formatCount(downloads.length, 'download'),
            freeBytes !== undefined && `${formatFileSize(freeBytes)} free on this phone`,
          )}
        </AppText>
      </Column>
      <ProgressBar
        label="Storage used"
        ratio={usedBytes / (usedBytes + (freeBytes ?? Infinity))}
        isOnDark
      />
    </HeroCard>
  );
}
