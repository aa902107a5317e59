import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import { EXAMS_KEY } from './exams';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages, usePagedQuery } from './usePagedQuery';

export const QUESTIONS_KEY = ['questions'];

export type QuestionFilters = ListFilters<'/questions/ids'>;

export function useQuestions(filters: QuestionFilters) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...QUESTIONS_KEY, 'list', filters],
    fetchPage: cursor => api.get('/questions', { query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
  });
}

export function useTopics(subjectId: QuestionFilters['subjectId']) {
  const api = useApi();
  return useQuery({
    queryKey: [...QUESTIONS_KEY, 'topics', subjectId],
    queryFn: () =>
      fetchAllPages(query => api.get('/questions/topics', { query: { ...query, subjectId } })),
    enabled: Boolean(subjectId),
  });
}

export function useDetectedOptionFlags(body: Schemas['OptionFlagsRequest']) {
  const api = useApi();
  return useQuery({
    queryKey: ['optionFlags', body],
    queryFn: () => api.post('/questions/option-flags', { body }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useFetchQuestionIds() {
  const api = useApi();
  return useApiMutation((query: QuestionFilters) => api.get('/questions/ids', { query }));
}

/** Updates the question with `id`, or creates one when `id` is undefined. */
export function useSaveQuestion(id: string | undefined) {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['QuestionCreate']) =>
      id ? api.patch('/questions/{id}', { path: { id }, body }) : api.post('/questions', { body }),
    [QUESTIONS_KEY, EXAMS_KEY],
  );
}

export function useDeleteQuestion() {
  const api = useApi();
  return useApiMutation(
    (id: string) => api.delete('/questions/{id}', { path: { id } }),
    [QUESTIONS_KEY, EXAMS_KEY],
  );
}
