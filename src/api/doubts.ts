import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../context/AppContext';
import { useApi } from '../context/MemberContext';
import { useSocketEvent } from '../hooks/useSocketEvent';
import type { LocalFile } from '../platform/files';
import type { TransferOptions } from '../services/httpTransport';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages, usePagedQuery } from './usePagedQuery';

export const DOUBTS_KEY = ['doubts'];

export function useDoubts(filters: ListFilters<'/doubts'>) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...DOUBTS_KEY, 'list', filters],
    fetchPage: cursor => api.get('/doubts', { query: { ...filters, cursor } }),
  });
}

export function useDoubtSummary() {
  const api = useApi();
  return useQuery({
    queryKey: [...DOUBTS_KEY, 'summary'],
    queryFn: () => api.get('/doubts/summary'),
    subscribed: useIsFocused(),
  });
}

export function useDoubtGroups(status: Schemas['DoubtStatus']) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...DOUBTS_KEY, 'groups', status],
    fetchPage: cursor => api.get('/doubts/groups', { query: { status, cursor } }),
  });
}

export function useDoubtGroup(targetId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...DOUBTS_KEY, 'group', targetId],
    queryFn: () => api.get('/doubts/groups/{id}', { path: { id: targetId } }),
  });
}

/** The answers on a question or lecture that the member may read, newest first. */
export function useDoubtAnswers(targetId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...DOUBTS_KEY, 'answers', targetId],
    queryFn: () =>
      fetchAllPages(page => api.get('/doubts/answers', { query: { ...page, targetId } })),
  });
}

export function useCreateDoubt() {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['DoubtCreate']) => api.post('/doubts', { body }),
    [DOUBTS_KEY],
  );
}

export function useAnswerDoubts() {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['DoubtAnswerCreate']) => api.post('/doubts/answers', { body }),
    [DOUBTS_KEY],
  );
}

interface RecordingUpload extends TransferOptions {
  kind: Schemas['RecordingKind'];
  file: LocalFile;
}

export function useUploadRecording() {
  const api = useApi();
  const { files } = usePlatform();
  return useApiMutation(async ({ kind, file, ...transferOptions }: RecordingUpload) => {
    const body = new FormData();
    body.append('kind', kind);
    await files.appendToForm(body, 'file', file);
    return api.post('/doubts/recordings', { body, ...transferOptions });
  });
}

export function useDoubtUpdates(): void {
  const queryClient = useQueryClient();
  useSocketEvent('doubt:answered', () => queryClient.invalidateQueries({ queryKey: DOUBTS_KEY }));
}
