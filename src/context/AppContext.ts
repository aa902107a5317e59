import type { PlatformAdapters } from '../platform';
import type { Backend } from '../services/backend';
import type { ServerClock } from '../services/ServerClock';
import type { SessionManager } from '../services/SessionManager';
import { createRequiredContext } from './createRequiredContext';

/** The services that live as long as the app. */
export interface AppServices {
  platform: PlatformAdapters;
  backend: Backend;
  clock: ServerClock;
  sessionManager: SessionManager;
}

export const [AppContext, useAppServices] = createRequiredContext<AppServices>('AppContext');

export function usePlatform(): PlatformAdapters {
  return useAppServices().platform;
}
