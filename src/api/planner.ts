import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import { EXAMS_KEY } from './exams';
import { BATCHES_KEY, useInstitutePath } from './institute';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages } from './usePagedQuery';

// An exam's status follows the clock, so it changes without any event.
const POLL_INTERVAL_MS = 60_000;
const OVERLAP_PAGE_SIZE = 3;

export function usePlannedExams(filters: ListFilters<'/exams/planner'>) {
  const api = useApi();
  return useQuery({
    queryKey: [...EXAMS_KEY, 'list', 'planner', filters],
    queryFn: () =>
      fetchAllPages(page => api.get('/exams/planner', { query: { ...filters, ...page } })),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useOverlappingExams(proposal: Schemas['OverlapRequest']) {
  const api = useApi();
  const { batchIds, opensAt, closesAt } = proposal;
  return useQuery({
    queryKey: ['examOverlaps', proposal],
    queryFn: () => api.post('/exams/overlaps', { body: { ...proposal, limit: OVERLAP_PAGE_SIZE } }),
    enabled: batchIds.length > 0 && Date.parse(opensAt) < Date.parse(closesAt),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useRescheduleExam(id: string) {
  const api = useApi();
  return useApiMutation(
    (body: Pick<Schemas['ExamUpdate'], 'opensAt' | 'closesAt'>) =>
      api.patch('/exams/{id}', { path: { id }, body }),
    [EXAMS_KEY],
  );
}

export function useFetchDuplicateValues() {
  const api = useApi();
  return useApiMutation((id: string) => api.get('/exams/{id}/duplicate', { path: { id } }));
}

export function useUpdateTerm(batchId: string) {
  const api = useApi();
  const path = { ...useInstitutePath(), record_id: batchId };
  return useApiMutation(
    (body: Pick<Schemas['BatchUpdate'], 'term' | 'termStartsOn' | 'termEndsOn'>) =>
      api.patch('/institutes/{id}/batches/{record_id}', { path, body }),
    [BATCHES_KEY],
  );
}
