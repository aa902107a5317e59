import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useMemberServices } from '../context/MemberContext';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { useStore } from '../hooks/useStore';
import { EXAMS_KEY } from './exams';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages } from './usePagedQuery';

type MonitorRow = Schemas['MonitorRow'];

const MONITOR_KEY = ['monitor'];
const PAGE_SIZE = 1000;
const SUBSCRIPTION_RENEWAL_MS = 30_000;
// Events are lost while the socket or Redis is down, so the rows are also polled.
const CONNECTED_POLL_INTERVAL_MS = 60_000;
const POLL_INTERVAL_MS = 10_000;

function applyUpdate(rows: MonitorRow[], update: Schemas['MonitorUpdate']): MonitorRow[] {
  const rowsByMemberId = new Map([...rows, ...update.rows].map(row => [row.memberId, row]));
  return [...rowsByMemberId.values()].map(row => {
    const answeredCount = update.answeredCounts[row.attemptId ?? ''];
    return answeredCount === undefined ? row : { ...row, answeredCount };
  });
}

/** Every student of an exam, kept current by `monitor:update`. Unchanged rows keep their identity. */
export function useMonitorRows(examId: string) {
  const { api, socket } = useMemberServices();
  const queryClient = useQueryClient();
  const isConnected = useStore(socket.isConnected);
  const queryKey = [...MONITOR_KEY, examId];

  useEffect(() => {
    // A failed join is covered by the next renewal and by polling.
    const joinMonitor = () => socket.sendEvent('monitor:join', { examId }).catch(() => {});
    joinMonitor();
    const timer = setInterval(joinMonitor, SUBSCRIPTION_RENEWAL_MS);
    return () => clearInterval(timer);
  }, [socket, examId, isConnected]);

  useSocketEvent('monitor:update', update => {
    if (update.examId === examId) {
      queryClient.setQueryData<MonitorRow[]>(queryKey, rows => rows && applyUpdate(rows, update));
    }
  });

  async function fetchRows() {
    // An update that arrives between two pages is newer than the pages before it.
    const updates: Schemas['MonitorUpdate'][] = [];
    const unsubscribe = socket.subscribe('monitor:update', update => updates.push(update));
    const rows = await fetchAllPages(({ cursor }) =>
      api.get('/exams/{id}/monitor', { path: { id: examId }, query: { cursor, limit: PAGE_SIZE } }),
    ).finally(unsubscribe);
    return updates.filter(update => update.examId === examId).reduce(applyUpdate, rows);
  }

  const query = useQuery({ queryKey, queryFn: fetchRows, staleTime: 0, meta: { persist: false } });
  const { refetch } = query;
  // refetchInterval would restart at every update, and so never fire during an exam.
  useEffect(() => {
    const timer = setInterval(
      () => refetch({ cancelRefetch: false }),
      isConnected ? CONNECTED_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [refetch, isConnected]);
  return query;
}

export function useMonitorSummary(examId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...MONITOR_KEY, examId, 'summary'],
    queryFn: () => api.get('/exams/{id}/monitor/summary', { path: { id: examId } }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useProctorReport(attemptId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...MONITOR_KEY, 'reports', attemptId],
    queryFn: () => api.get('/attempts/{id}/proctor-report', { path: { id: attemptId } }),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}

export function useReadmit() {
  const api = useApi();
  return useApiMutation(
    ({ attemptId, ...body }: Schemas['ReadmitRequest'] & { attemptId: string }) =>
      api.post('/attempts/{id}/readmit', { path: { id: attemptId }, body }),
    [MONITOR_KEY, EXAMS_KEY],
  );
}

export function useReviewIdentity(attemptId: string) {
  const api = useApi();
  return useApiMutation(
    (verdict: Schemas['IdentityVerdict']) =>
      api.put('/attempts/{id}/identity', { path: { id: attemptId }, body: { verdict } }),
    [MONITOR_KEY],
  );
}
