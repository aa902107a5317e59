import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useApi, useSession } from '../context/MemberContext';
import { ASSIGNED_EXAMS_KEY } from './attempts';
import { EXAMS_KEY } from './exams';
import type { Schemas } from './types';
import { usePagedQuery } from './usePagedQuery';

const SUMMARY_POLL_INTERVAL_MS = 10_000;
const UPCOMING_STALE_TIME_MS = 5 * 60_000;

export function useAlertSummary(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...EXAMS_KEY, id, 'alertSummary'],
    queryFn: () => api.get('/exams/{id}/alerts/summary', { path: { id } }),
    refetchInterval: query => (query.state.data?.queuedCount ? SUMMARY_POLL_INTERVAL_MS : false),
    subscribed: useIsFocused(),
  });
}

export function useAlerts(id: string, status?: Schemas['DeliveryStatus']) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...EXAMS_KEY, id, 'alerts', { status }],
    fetchPage: cursor => api.get('/exams/{id}/alerts', { path: { id }, query: { status, cursor } }),
  });
}

/** The exams that a student is reminded of. It never polls, and is disabled for staff. */
export function useUpcomingExams({ subscribed }: { subscribed: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: [...ASSIGNED_EXAMS_KEY, 'reminders'],
    queryFn: async () => (await api.get('/exams/assigned', { query: { tab: 'upcoming' } })).items,
    enabled: useSession().member.role === 'student',
    staleTime: UPCOMING_STALE_TIME_MS,
    subscribed,
  });
}
