/** Exams as staff see them. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export const EXAMS_KEY = ['exams'];

// An exam's status follows the clock, so it changes without any event.
const STATUS_POLL_INTERVAL_MS = 30_000;

export function useExams(filters: ListFilters<'/exams'>) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...EXAMS_KEY, 'list', filters],
    fetchPage: cursor => api.get('/exams', { query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
}

export function useExam(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...EXAMS_KEY, id],
    queryFn: () => api.get('/exams/{id}', { path: { id } }),
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
}

export function useExamPreview(body: Schemas['PreviewRequest']) {
  const api = useApi();
  return useQuery({
    queryKey: [...EXAMS_KEY, 'preview', body],
    queryFn: () => api.post('/exams/preview', { body }),
    // Each response has a new shuffle, so it is fetched once per screen.
    staleTime: query => (query.state.data ? 'static' : 0),
    gcTime: 0,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useReleaseStatus(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...EXAMS_KEY, id, 'release'],
    queryFn: () => api.get('/exams/{id}/release', { path: { id } }),
    refetchInterval: query => (query.state.data?.releasedAt ? false : STATUS_POLL_INTERVAL_MS),
  });
}

/** Updates the exam with `id`, or creates a draft when `id` is undefined. */
export function useSaveExam() {
  const api = useApi();
  return useApiMutation(
    ({ id, body }: { id?: string; body: Schemas['ExamCreate'] }) =>
      id ? api.patch('/exams/{id}', { path: { id }, body }) : api.post('/exams', { body }),
    [EXAMS_KEY],
  );
}

export function useExamTransition(transition: 'publish' | 'withdraw' | 'release') {
  const api = useApi();
  return useApiMutation(
    (id: string) => api.post(`/exams/{id}/${transition}`, { path: { id } }),
    [EXAMS_KEY],
  );
}

export function useDeleteExam() {
  const api = useApi();
  return useApiMutation(
    (id: string) => api.delete('/exams/{id}', { path: { id } }),
    [[...EXAMS_KEY, 'list']],
  );
}
