import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { CONTENT_LISTS_KEY } from '../api/content';
import { ViewHistory } from '../modules/contentViews/ViewHistory';
import { DownloadManager } from '../modules/downloads/DownloadManager';
import { UploadManager } from '../modules/uploads/UploadManager';
import type { ApiClient } from '../services/apiClient';
import { useAppServices, type AppServices } from './AppContext';
import { ContentContext, type ContentServices } from './ContentContext';
import { useApi, useSession } from './MemberContext';

function createContentServices(
  { platform, clock }: AppServices,
  api: ApiClient,
  queryClient: QueryClient,
  memberId: string,
): ContentServices {
  const { files, mediaFiles, storage } = platform;
  const onContentChange = () => queryClient.invalidateQueries({ queryKey: CONTENT_LISTS_KEY });
  const shared = { api, storage, memberId };
  return {
    downloads: new DownloadManager({ ...shared, mediaFiles }),
    uploads: new UploadManager({ ...shared, mediaFiles, files, onContentChange }),
    viewHistory: new ViewHistory({ ...shared, clock, onContentChange }),
  };
}

/** Runs the signed-in member's uploads and downloads for as long as the session lasts. */
export function ContentProvider({ children }: PropsWithChildren) {
  const appServices = useAppServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const memberId = useSession().member.id;
  const [services] = useState(() => createContentServices(appServices, api, queryClient, memberId));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const { downloads, uploads, viewHistory } = services;
    Promise.allSettled([
      downloads.restoreTransfers(),
      uploads.restoreTransfers(),
      viewHistory.restoreViews(),
    ]).then(() => setIsRestored(true));

    return () => {
      downloads.stopTransfers();
      uploads.stopTransfers();
      viewHistory.stopSending();
      const state = appServices.sessionManager.store.getState();
      if (state.status === 'signedOut' && state.errorCode === 'member_inactive') {
        downloads.deleteAllTransfers();
        uploads.deleteAllTransfers();
      }
    };
  }, [appServices, services]);

  return <ContentContext value={services}>{isRestored && children}</ContentContext>;
}
