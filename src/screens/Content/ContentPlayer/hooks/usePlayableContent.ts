import { skipToken, useQuery } from '@tanstack/react-query';
import { useContent } from '../../../../api/content';
import type { Schemas } from '../../../../api/types';
import { useContentServices } from '../../../../context/ContentContext';
import { useIsOnlineCheckDue } from '../../hooks/useIsOnlineCheckDue';
import { useRecord } from '../../hooks/useRecord';

/** The content from its download, which needs no network, or else from the server. */
export function usePlayableContent(contentId: string) {
  const { downloads } = useContentServices();
  const download = useRecord(downloads.records, contentId);
  const isOnlineCheckDue = useIsOnlineCheckDue();
  const isDownloaded = download?.status === 'complete';

  async function openDownload(summary: Schemas['ContentSummary']) {
    const body = summary.kind === 'text' ? await downloads.readBody(summary) : null;
    return { content: { ...summary, body }, uri: await downloads.getFileUri(summary) };
  }

  const canOpenDownload = isDownloaded && !isOnlineCheckDue;
  const local = useQuery({
    queryKey: ['downloads', contentId, canOpenDownload],
    queryFn: canOpenDownload ? () => openDownload(download.content) : skipToken,
    staleTime: query => (query.state.data ? 'static' : 0),
    gcTime: 0,
    meta: { persist: false },
  });
  const remote = useContent(contentId);

  return {
    content: remote.data ?? local.data?.content,
    localUri: local.data?.uri,
    error: remote.error,
    refetch: remote.refetch,
    isLocked: isDownloaded && isOnlineCheckDue,
  };
}
