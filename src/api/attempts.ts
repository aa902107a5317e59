/** Exams, attempts and results as a student sees them. */
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useMemberServices } from '../context/MemberContext';
import { calculateRetryDelay, shouldRetryUnavailable } from '../utils/backoff';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

export const ASSIGNED_EXAMS_KEY = ['assignedExams'];
export const RESULTS_KEY = ['results'];

const POLL_INTERVAL_MS = 60_000;

export function getResultKey(attemptId: string): string[] {
  return [...RESULTS_KEY, attemptId];
}

/** Polls only while its screen is focused, so it adds no load during an exam. */
export function useAssignedExams(tab: Schemas['AssignmentTab']) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...ASSIGNED_EXAMS_KEY, 'list', tab],
    fetchPage: cursor => api.get('/exams/assigned', { query: { tab, cursor, limit: 20 } }),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useAssignedExam(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...ASSIGNED_EXAMS_KEY, id],
    queryFn: () => api.get('/exams/assigned/{id}', { path: { id } }),
  });
}

/** Starts or resumes an attempt and stores its paper on the phone. */
export function useStartAttempt() {
  const { api, answerQueue } = useMemberServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: Schemas['AttemptCreate']) => {
      const attempt = await api.post('/attempts', { body });
      await answerQueue.openAttempt(attempt);
      return attempt;
    },
    // A repeated start resumes the same attempt, so retrying is safe.
    retry: shouldRetryUnavailable,
    retryDelay: calculateRetryDelay,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ASSIGNED_EXAMS_KEY, refetchType: 'none' }),
  });
}

/** The attempt's local session. It is fetched only when this phone does not hold it. */
export function useAttemptSession(id: string) {
  const { api, answerQueue } = useMemberServices();
  return useQuery({
    queryKey: ['attemptSessions', id],
    queryFn: async () => answerQueue.openAttempt(await api.get('/attempts/{id}', { path: { id } })),
    initialData: () => answerQueue.listUnfinishedSessions().find(session => session.id === id),
    staleTime: query => (query.state.data ? 'static' : 0),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useResult(attemptId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getResultKey(attemptId),
    queryFn: () => api.get('/attempts/{id}/result', { path: { id: attemptId } }),
    refetchInterval: query => (query.state.data?.solutionsAt ? POLL_INTERVAL_MS : false),
  });
}
