import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import { SESSION_KEY } from './auth';
import { BATCHES_KEY, CLASSROOMS_KEY } from './institute';
import { INVOICES_KEY } from './invoices';
import { REPORTS_KEY } from './reports';
import type { ListFilters, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { fetchAllPages, usePagedQuery } from './usePagedQuery';

const MEMBERS_KEY = ['members'];

export const ENROLMENT_KEYS = [MEMBERS_KEY, BATCHES_KEY, INVOICES_KEY, REPORTS_KEY];
const STAFF_ROLES = ['teacher', 'management'] as const;

export function useMembers(filters: ListFilters<'/members'>) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...MEMBERS_KEY, 'list', filters],
    fetchPage: cursor => api.get('/members', { query: { ...filters, cursor } }),
    isSearch: Boolean(filters.search),
  });
}

export function useMember(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...MEMBERS_KEY, id],
    queryFn: () => api.get('/members/{id}', { path: { id } }),
  });
}

export function useMemberCounts() {
  const api = useApi();
  return useQuery({
    queryKey: [...MEMBERS_KEY, 'counts'],
    queryFn: () => api.get('/members/counts'),
  });
}

/** The active teachers, and then the active managers. */
export function useStaff() {
  const api = useApi();
  const fetchRole = (role: Schemas['Role']) =>
    fetchAllPages(page => api.get('/members', { query: { ...page, role, status: 'active' } }));
  return useQuery({
    queryKey: [...MEMBERS_KEY, 'staff'],
    queryFn: async () => (await Promise.all(STAFF_ROLES.map(fetchRole))).flat(),
  });
}

export function useCreateMember() {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['MemberCreate']) => api.post('/members', { body }),
    ENROLMENT_KEYS,
  );
}

export function useUpdateMember() {
  const api = useApi();
  return useApiMutation(
    ({ id, ...body }: Schemas['MemberUpdate'] & { id: string }) =>
      api.patch('/members/{id}', { path: { id }, body }),
    [...ENROLMENT_KEYS, CLASSROOMS_KEY, SESSION_KEY],
  );
}

export function useMoveStudents() {
  const api = useApi();
  return useApiMutation(
    (body: Schemas['BatchMove']) => api.post('/members/batch-moves', { body }),
    ENROLMENT_KEYS,
  );
}
