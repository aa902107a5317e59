import type { ViewHistory } from '../modules/contentViews/ViewHistory';
import type { DownloadManager } from '../modules/downloads/DownloadManager';
import type { UploadManager } from '../modules/uploads/UploadManager';
import { createRequiredContext } from './createRequiredContext';

export interface ContentServices {
  downloads: DownloadManager;
  uploads: UploadManager;
  viewHistory: ViewHistory;
}

export const [ContentContext, useContentServices] =
  createRequiredContext<ContentServices>('ContentContext');
