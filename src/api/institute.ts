import { useQuery } from '@tanstack/react-query';
import { useApi, useSession } from '../context/MemberContext';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages } from './usePagedQuery';

export const SUBJECTS_KEY = ['subjects'];
export const CLASSROOMS_KEY = ['classrooms'];
export const BATCHES_KEY = ['batches'];

export function useInstitutePath() {
  return { id: useSession().institute.id };
}

export function useSubjects() {
  const api = useApi();
  const path = useInstitutePath();
  return useQuery({
    queryKey: SUBJECTS_KEY,
    queryFn: () => fetchAllPages(query => api.get('/institutes/{id}/subjects', { path, query })),
  });
}

/** The classrooms that the member may see. */
export function useClassrooms() {
  const api = useApi();
  const path = useInstitutePath();
  return useQuery({
    queryKey: CLASSROOMS_KEY,
    queryFn: () => fetchAllPages(query => api.get('/institutes/{id}/classrooms', { path, query })),
  });
}

/** The batches that the member may see. */
export function useBatches() {
  const api = useApi();
  const path = useInstitutePath();
  return useQuery({
    queryKey: BATCHES_KEY,
    queryFn: () => fetchAllPages(query => api.get('/institutes/{id}/batches', { path, query })),
  });
}

export function useCreateSubject() {
  const api = useApi();
  const path = useInstitutePath();
  return useApiMutation(
    (name: string) => api.post('/institutes/{id}/subjects', { path, body: { name } }),
    [SUBJECTS_KEY],
  );
}
