import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { version as appVersion } from '../../package.json';
import type { KeyValueStorage } from '../platform/storage';
import { calculateRetryDelay, shouldRetryUnavailable } from '../utils/backoff';
import { hasErrorCode, isTransientError } from './errors';

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (shouldRetryUnavailable(failureCount, error)) {
    return true;
  }
  return failureCount < 1 && isTransientError(error) && !hasErrorCode(error, 'timeout');
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        gcTime: CACHE_LIFETIME_MS,
        // An offline request fails instead of pausing, so that the screen can say so.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: shouldRetryQuery,
        retryDelay: calculateRetryDelay,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** A query opts out with `meta: { persist: false }`. A failed refetch keeps its earlier data. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS;
  return meta?.persist !== false && state.data !== undefined && isRecent;
}

export function createPersistOptions(storage: KeyValueStorage, memberId: string) {
  return {
    persister: createAsyncStoragePersister({ storage, key: `members/${memberId}/queries` }),
    maxAge: CACHE_LIFETIME_MS,
    // Response shapes can change between versions. The cache holds nothing that the server lacks.
    buster: appVersion,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
