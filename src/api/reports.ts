import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export const REPORTS_KEY = ['reports'];

const DEFINITIONS_KEY = [...REPORTS_KEY, 'definitions'];
const EXPORT_TIMEOUT_MS = 120_000;

export function useReports() {
  const api = useApi();
  return useQuery({
    queryKey: DEFINITIONS_KEY,
    queryFn: async () => (await api.get('/reports')).items,
  });
}

export function useReportRows(key: string, query: ListFilters<'/reports/{key}/rows'>) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...REPORTS_KEY, key, 'rows', query],
    fetchPage: cursor =>
      api.get('/reports/{key}/rows', { path: { key }, query: { ...query, cursor } }),
    isSearch: Boolean(query.search),
  });
}

export function useReportChart(key: string, query: ListFilters<'/reports/{key}/chart'>) {
  const api = useApi();
  return useQuery({
    queryKey: [...REPORTS_KEY, key, 'chart', query],
    queryFn: () => api.get('/reports/{key}/chart', { path: { key }, query }),
    placeholderData: keepPreviousData,
    meta: { persist: !query.search },
  });
}

export function useExportReport(key: string) {
  const api = useApi();
  return useApiMutation((query: ListFilters<'/reports/{key}/export'>) =>
    api.get('/reports/{key}/export', { path: { key }, query, timeoutMs: EXPORT_TIMEOUT_MS }),
  );
}

export function useSaveReportSettings(key: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so the server keeps the last choice.
    scope: { id: 'reportSettings' },
    mutationFn: (body: Schemas['ReportSettings']) =>
      api.put('/reports/{key}/settings', { path: { key }, body }),
    onMutate: settings => {
      queryClient.setQueryData<Schemas['ReportResponse'][]>(DEFINITIONS_KEY, reports =>
        reports?.map(report => (report.key === key ? { ...report, settings } : report)),
      );
    },
  });
}
