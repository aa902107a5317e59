import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import { REPORTS_KEY } from './reports';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export const LIVE_CLASSES_KEY = ['liveClasses'];
const LISTS_KEY = [...LIVE_CLASSES_KEY, 'list'];
const LIVE_POLL_INTERVAL_MS = 5000;

export type LiveClass = Schemas['LiveClassResponse'];

export function useLiveClasses(filters: ListFilters<'/live-classes'>, { subscribed = true } = {}) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, filters],
    fetchPage: cursor => api.get('/live-classes', { query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
    subscribed,
  });
}

/** With `isPolled`, the counts of a live class stay current. */
export function useLiveClass(id: string, { isPolled = false } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: [...LIVE_CLASSES_KEY, id],
    queryFn: () => api.get('/live-classes/{id}', { path: { id } }),
    staleTime: 0,
    refetchInterval: query =>
      isPolled && query.state.data?.status === 'live' && LIVE_POLL_INTERVAL_MS,
  });
}

export function useAttendance(
  id: string,
  filters: ListFilters<'/live-classes/{id}/attendance'>,
  { isPolled }: { isPolled: boolean },
) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LIVE_CLASSES_KEY, id, 'attendance', filters],
    fetchPage: cursor =>
      api.get('/live-classes/{id}/attendance', { path: { id }, query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
    refetchInterval: isPolled ? LIVE_POLL_INTERVAL_MS : undefined,
  });
}

export function useOverlappingClasses(body: Schemas['LiveClassOverlapQuery']) {
  const api = useApi();
  return useQuery({
    queryKey: ['liveClassOverlaps', body],
    queryFn: () => api.post('/live-classes/overlaps', { body }),
    enabled: body.classroomId !== '' && Date.parse(body.endsAt) > Date.parse(body.startsAt),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useCreateLiveClass() {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['LiveClassCreate']) => api.post('/live-classes', { body }),
    [LISTS_KEY],
  );
}

export function useUpdateLiveClass() {
  const api = useApi();
  return useApiMutation(
    ({ id, ...body }: Schemas['LiveClassUpdate'] & { id: string }) =>
      api.patch('/live-classes/{id}', { path: { id }, body }),
    [LIVE_CLASSES_KEY],
  );
}

export function useCancelLiveClass(id: string) {
  const api = useApi();
  return useApiMutation(
    (query: { includesFollowing: boolean }) =>
      api.delete('/live-classes/{id}', { path: { id }, query }),
    [LISTS_KEY],
  );
}

export function useLiveClassTransition(id: string, transition: 'start' | 'end') {
  const api = useApi();
  return useApiMutation(
    () => api.post(`/live-classes/{id}/${transition}`, { path: { id } }),
    [LIVE_CLASSES_KEY, REPORTS_KEY],
  );
}
