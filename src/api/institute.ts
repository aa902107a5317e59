import { queryOptions, useQuery } from '@tanstack/react-query';
import { useApi, useSession } from '../context/MemberContext';
import { SESSION_KEY } from './auth';
import { REPORTS_KEY } from './reports';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages } from './usePagedQuery';

const SUBJECTS_KEY = ['subjects'];
export const CLASSROOMS_KEY = ['classrooms'];
export const BATCHES_KEY = ['batches'];

export function useInstitutePath() {
  return { id: useSession().institute.id };
}

function useSubjectQueryOptions() {
  const api = useApi();
  const path = useInstitutePath();
  return queryOptions({
    queryKey: SUBJECTS_KEY,
    queryFn: () => fetchAllPages(query => api.get('/institutes/{id}/subjects', { path, query })),
  });
}

export function useSubjects() {
  return useQuery(useSubjectQueryOptions());
}

/** Accepts a stale list, so that the result screens of a whole batch add no requests. */
export function useCachedSubjects() {
  return useQuery({ ...useSubjectQueryOptions(), refetchOnMount: false });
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

export function useRenameSubject() {
  const api = useApi();
  const { id } = useInstitutePath();
  return useApiMutation(
    (subject: Schemas['SubjectResponse']) =>
      api.patch('/institutes/{id}/subjects/{record_id}', {
        path: { id, record_id: subject.id },
        body: { name: subject.name },
      }),
    [SUBJECTS_KEY],
  );
}

/** Updates the classroom with `recordId`, or creates one when `recordId` is undefined. */
export function useSaveClassroom(recordId: string | undefined) {
  const api = useApi();
  const { id } = useInstitutePath();
  return useApiMutation(
    (body: Schemas['ClassroomCreate']) =>
      recordId
        ? api.patch('/institutes/{id}/classrooms/{record_id}', {
            path: { id, record_id: recordId },
            body,
          })
        : api.post('/institutes/{id}/classrooms', { path: { id }, body }),
    [CLASSROOMS_KEY],
  );
}

/** Updates the batch with `recordId`, or creates one when `recordId` is undefined. */
export function useSaveBatch(recordId: string | undefined) {
  const api = useApi();
  const { id } = useInstitutePath();
  return useApiMutation(
    (body: Schemas['BatchCreate']) =>
      recordId
        ? api.patch('/institutes/{id}/batches/{record_id}', {
            path: { id, record_id: recordId },
            body,
          })
        : api.post('/institutes/{id}/batches', { path: { id }, body }),
    [BATCHES_KEY, REPORTS_KEY],
  );
}

export type SetupCollection = 'subjects' | 'classrooms' | 'batches';

export function useDeleteSetupRecord(collection: SetupCollection) {
  const api = useApi();
  const { id } = useInstitutePath();
  return useApiMutation(
    (recordId: string) =>
      api.delete(`/institutes/{id}/${collection}/{record_id}`, {
        path: { id, record_id: recordId },
      }),
    [SUBJECTS_KEY, CLASSROOMS_KEY, BATCHES_KEY, REPORTS_KEY],
  );
}

export function useRegionalChoices() {
  const api = useApi();
  return useQuery({
    queryKey: ['regionalChoices'],
    queryFn: () => api.get('/institutes/regional-choices'),
  });
}

export function useUpdateInstitute() {
  const api = useApi();
  const path = useInstitutePath();
  return useApiMutation(
    (body: Schemas['InstituteUpdate']) => api.patch('/institutes/{id}', { path, body }),
    [SESSION_KEY],
  );
}
