/** An exam's analysis and regrades for staff. */
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import { RESULTS_KEY } from './attempts';
import { DOUBTS_KEY } from './doubts';
import { QUESTIONS_KEY } from './questions';
import { REPORTS_KEY } from './reports';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages, usePagedQuery } from './usePagedQuery';

const ANALYSIS_KEY = ['analysis'];

export function useExamAnalysis(id: string, batchId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: [...ANALYSIS_KEY, id, { batchId }],
    queryFn: () => api.get('/exams/{id}/analysis', { path: { id }, query: { batchId } }),
  });
}

export function useRanks(id: string, filters: ListFilters<'/exams/{id}/ranks'>) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...ANALYSIS_KEY, id, 'ranks', filters],
    fetchPage: cursor =>
      api.get('/exams/{id}/ranks', { path: { id }, query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
  });
}

export function useExportAnalysis(id: string, batchId: string | undefined) {
  const api = useApi();
  return useApiMutation((table: 'analysis' | 'ranks') =>
    api.get(`/exams/{id}/${table}/export`, { path: { id }, query: { batchId } }),
  );
}

export function useRegrades(id: string, questionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...ANALYSIS_KEY, id, 'regrades', questionId],
    queryFn: () =>
      fetchAllPages(page =>
        api.get('/exams/{id}/regrades', { path: { id }, query: { ...page, questionId } }),
      ),
  });
}

export function usePreviewRegrade(id: string) {
  const api = useApi();
  return useApiMutation((body: Schemas['RegradeRequest']) =>
    api.post('/exams/{id}/regrades/preview', { path: { id }, body }),
  );
}

export function useRegradeQuestion(id: string) {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['RegradeRequest']) => api.post('/exams/{id}/regrades', { path: { id }, body }),
    [ANALYSIS_KEY, DOUBTS_KEY, REPORTS_KEY, RESULTS_KEY],
  );
}

export function useCorrectBankKey() {
  const api = useApi();
  return useApiMutation(
    ({ questionId, correct, tolerance }: Schemas['RegradeRequest']) =>
      api.patch('/questions/{id}', { path: { id: questionId }, body: { correct, tolerance } }),
    [QUESTIONS_KEY],
  );
}
