import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { Image } from 'react-native';
import { usePlatform } from '../context/AppContext';
import { useConnectionStatus } from '../context/ConnectionContext';
import { useApi } from '../context/MemberContext';
import type { LocalFile } from '../platform/files';
import { uploadImage } from '../services/uploadImage';
import { useApiMutation } from './useApiMutation';

function measureAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );
}

function useImageQueryOptions() {
  const api = useApi();
  const { imageCache } = usePlatform();
  return useCallback(
    (imageUrl: string) =>
      queryOptions({
        queryKey: ['images', imageUrl],
        queryFn: async () => {
          const source = api.getFileSource(imageUrl);
          const uri = await imageCache.getLocalUri(source.uri, source.headers);
          return { uri, aspectRatio: await measureAspectRatio(uri) };
        },
        staleTime: query => (query.state.data ? 'static' : 0),
        meta: { persist: false },
      }),
    [api, imageCache],
  );
}

/** Downloads a server image with the member's token, and keeps it on the device. */
export function useCachedImage(imageUrl: string) {
  return useQuery(useImageQueryOptions()(imageUrl));
}

/** Downloads images one at a time, so that answers are not queued behind them. */
export function useImagePrefetch(imageUrls: string[]): void {
  const queryClient = useQueryClient();
  const getOptions = useImageQueryOptions();
  const connectionStatus = useConnectionStatus();
  useEffect(() => {
    async function prefetchImages() {
      for (const imageUrl of imageUrls) {
        await queryClient.prefetchQuery(getOptions(imageUrl));
      }
    }
    prefetchImages();
  }, [imageUrls, queryClient, getOptions, connectionStatus]);
}

export function useUploadImage() {
  const api = useApi();
  const { files } = usePlatform();
  return useApiMutation((file: LocalFile) => uploadImage(api, files, file));
}
