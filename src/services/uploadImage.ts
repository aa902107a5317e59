import type { FileAccess, LocalFile } from '../platform/files';
import type { ApiClient } from './apiClient';

export async function uploadImage(
  api: ApiClient,
  files: FileAccess,
  file: LocalFile,
  timeoutMs?: number,
) {
  const body = new FormData();
  await files.appendToForm(body, 'file', file);
  return api.post('/images', { body, timeoutMs });
}
