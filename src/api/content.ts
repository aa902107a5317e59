import { useQuery } from '@tanstack/react-query';
import { useContentServices } from '../context/ContentContext';
import { useApi } from '../context/MemberContext';
import type { LocalFile } from '../platform/files';
import { hasErrorCode } from '../services/errors';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const CONTENT_KEY = ['content'];
export const CONTENT_LISTS_KEY = [...CONTENT_KEY, 'list'];

export function useContentList(filters: ListFilters<'/content'>, refetchInterval?: number) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...CONTENT_LISTS_KEY, filters],
    fetchPage: cursor => api.get('/content', { query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
    refetchInterval,
  });
}

/** Also applies edits and deletion to the item's download. */
export function useContent(id: string) {
  const api = useApi();
  const { downloads } = useContentServices();
  return useQuery({
    queryKey: [...CONTENT_KEY, id],
    queryFn: async () => {
      try {
        const content = await api.get('/content/{id}', { path: { id } });
        await downloads.saveDetails(content);
        return content;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          await downloads.deleteTransfer(id);
        }
        throw error;
      }
    },
    // The editor and the resume position must not start from an outdated copy.
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Resolves once the upload of `file` is queued. Text has no file. */
export function useCreateContent() {
  const api = useApi();
  const { uploads } = useContentServices();
  return useApiMutation(
    async ({ file, ...fields }: Schemas['ContentCreate'] & { file: LocalFile | null }) => {
      const body = { ...fields, fileName: file?.name, sizeBytes: file?.sizeBytes };
      const content = await api.post('/content', { body });
      try {
        if (file) {
          await uploads.startUpload(content, file);
        }
      } catch (error) {
        await api.delete('/content/{id}', { path: { id: content.id } });
        throw error;
      }
    },
    [CONTENT_LISTS_KEY],
  );
}

export function useUpdateContent() {
  const api = useApi();
  return useApiMutation(
    ({ id, ...body }: Schemas['ContentUpdate'] & { id: string }) =>
      api.patch('/content/{id}', { path: { id }, body }),
    [CONTENT_KEY],
  );
}

/** Starts an unfinished upload again, from the first byte of `file`. */
export function useRestartUpload() {
  const api = useApi();
  const { uploads } = useContentServices();
  return useApiMutation(
    async ({ id, file }: { id: string; file: LocalFile }) => {
      const body = { fileName: file.name, sizeBytes: file.sizeBytes };
      const replacement = await api.post('/content/{id}/restart', { path: { id }, body });
      await uploads.deleteTransfer(id);
      await uploads.startUpload(replacement, file);
    },
    [CONTENT_LISTS_KEY],
  );
}

export function useDeleteContent() {
  const api = useApi();
  const { uploads } = useContentServices();
  return useApiMutation(
    async (id: string) => {
      await api.delete('/content/{id}', { path: { id } });
      await uploads.deleteTransfer(id);
    },
    [CONTENT_LISTS_KEY],
  );
}
