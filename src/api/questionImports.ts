import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../context/AppContext';
import { useApi } from '../context/MemberContext';
import type { LocalFile } from '../platform/files';
import { AppError } from '../services/errors';
import { MEBIBYTE } from '../utils/fileSizes';
import { QUESTIONS_KEY } from './questions';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export type Draft = Schemas['QuestionDraft'];
export type DraftChanges = Omit<Schemas['QuestionDraftUpdate'], 'draftIds'>;
type QuestionImport = Schemas['QuestionImportResponse'];

const IMPORTS_KEY = ['questionImports'];
const IMPORT_LIST_KEY = [...IMPORTS_KEY, 'list'];
const MAX_FILE_BYTES = 50 * MEBIBYTE;
const PROGRESS_INTERVAL_MS = 500;
const LIST_INTERVAL_MS = 5000;

function getImportKey(id: string) {
  return [...IMPORTS_KEY, 'detail', id];
}

export function useQuestionImports(isVisible: boolean) {
  const api = useApi();
  return usePagedQuery({
    queryKey: IMPORT_LIST_KEY,
    fetchPage: cursor => api.get('/questions/imports', { query: { cursor } }),
    refetchInterval: LIST_INTERVAL_MS,
    subscribed: isVisible,
  });
}

export function useQuestionImport(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getImportKey(id),
    queryFn: async ({ signal }) => {
      const questionImport = await api.get('/questions/imports/{id}', { path: { id }, signal });
      queryClient.invalidateQueries({ queryKey: IMPORT_LIST_KEY });
      return questionImport;
    },
    refetchInterval: ({ state }) => state.data?.status === 'parsing' && PROGRESS_INTERVAL_MS,
    // Thousands of drafts would not fit in the phone's cache, and the server keeps them.
    meta: { persist: false },
    gcTime: 60_000,
  });
}

export function useUploadQuestionFile(onUploadProgress: (ratio: number) => void) {
  const api = useApi();
  const { files } = usePlatform();
  return useApiMutation(
    async ({ file, subjectId }: { file: LocalFile; subjectId: string }) => {
      if (file.sizeBytes > MAX_FILE_BYTES) {
        throw new AppError(
          'question_file_too_large',
          `File is too large: sizeBytes=${file.sizeBytes}`,
        );
      }
      const body = new FormData();
      body.append('subjectId', subjectId);
      await files.appendToForm(body, 'file', file);
      return api.post('/questions/imports', { body, onUploadProgress });
    },
    [IMPORT_LIST_KEY],
  );
}

export function useDeleteQuestionImport(id: string) {
  const api = useApi();
  return useApiMutation(
    () => api.delete('/questions/imports/{id}', { path: { id } }),
    [IMPORT_LIST_KEY],
  );
}

export function useFetchQuestionTemplate() {
  const api = useApi();
  return useApiMutation(() => api.get('/questions/imports/template'));
}

export function useSplitRecognizedText() {
  const api = useApi();
  return useApiMutation((text: string) =>
    api.post('/questions/recognized-text', { body: { text } }),
  );
}

/** Mutations of one import share a scope, so that they reach the server in the order they were made. */
function useDraftMutationOptions(id: string) {
  const queryClient = useQueryClient();
  async function storeDrafts({ drafts }: Schemas['ChangedDrafts']) {
    const draftsById = new Map(drafts.map(draft => [draft.id, draft]));
    await queryClient.cancelQueries({ queryKey: getImportKey(id) });
    queryClient.setQueryData<QuestionImport>(
      getImportKey(id),
      data =>
        data && { ...data, drafts: data.drafts.map(draft => draftsById.get(draft.id) ?? draft) },
    );
  }
  return { scope: { id }, onSuccess: storeDrafts };
}

export function useUpdateDrafts(id: string) {
  const api = useApi();
  return useMutation({
    ...useDraftMutationOptions(id),
    mutationKey: getImportKey(id),
    mutationFn: (body: Schemas['QuestionDraftUpdate']) =>
      api.patch('/questions/imports/{id}/drafts', { path: { id }, body }),
  });
}

/** Returns `drafts` with the `isSelected` and `correct` values of pending updates applied. */
export function useOptimisticDrafts(id: string, drafts: Draft[]): Draft[] {
  const updates = useMutationState({
    filters: { mutationKey: getImportKey(id), status: 'pending' },
    select: mutation => mutation.state.variables as Schemas['QuestionDraftUpdate'],
  });
  return updates.reduce((current, { draftIds, isSelected, correct }) => {
    const ids = new Set(draftIds);
    return current.map(draft =>
      ids.has(draft.id)
        ? {
            ...draft,
            isSelected: isSelected ?? draft.isSelected,
            correct: correct ?? draft.correct,
          }
        : draft,
    );
  }, drafts);
}

export function useApplyAnswerKey(id: string) {
  const api = useApi();
  return useMutation<Schemas['AnswerKeyResult'], Error, string>({
    ...useDraftMutationOptions(id),
    mutationFn: text =>
      api.post('/questions/imports/{id}/answer-key', { path: { id }, body: { text } }),
  });
}

export function useAcceptDrafts(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id },
    mutationFn: () => api.post('/questions/imports/{id}/accept', { path: { id } }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: QUESTIONS_KEY });
      return queryClient.invalidateQueries({ queryKey: getImportKey(id) });
    },
  });
}
