import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/AppContext';
import { useApi } from '../context/MemberContext';
import type { LocalFile } from '../platform/files';
import { ENROLMENT_KEYS } from './members';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';

export type StudentImportRequest = Omit<Schemas['StudentImportForm'], 'file'> & { file: LocalFile };

function useStudentListUpload() {
  const api = useApi();
  const { files } = usePlatform();
  return async ({ file, ...fields }: StudentImportRequest) => {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined && value !== null) {
        body.append(name, typeof value === 'string' ? value : JSON.stringify(value));
      }
    }
    await files.appendToForm(body, 'file', file);
    return api.post('/members/imports', { body });
  };
}

export function useStudentImportPreview(request: StudentImportRequest) {
  const uploadList = useStudentListUpload();
  return useQuery({
    queryKey: ['studentImportPreview', request],
    queryFn: () => uploadList({ ...request, dryRun: true }),
    // Each fetch uploads the file again.
    staleTime: query => (query.state.data ? 'static' : 0),
    gcTime: 0,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

export function useImportStudents() {
  return useApiMutation(useStudentListUpload(), ENROLMENT_KEYS);
}

export function useFetchStudentTemplate() {
  const api = useApi();
  return useApiMutation(() => api.get('/members/imports/template'));
}
