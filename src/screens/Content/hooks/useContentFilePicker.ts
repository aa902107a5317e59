import type { Schemas } from '../../../api/types';
import { usePlatform } from '../../../context/AppContext';
import type { LocalFile } from '../../../platform/files';
import { AppError } from '../../../services/errors';
import { MEBIBYTE } from '../../../utils/fileSizes';

export type FileKind = Exclude<Schemas['ContentKind'], 'text'>;

/** The server's limits, repeated here so that a file is refused as soon as it is picked. */
export const MAX_BYTES_BY_KIND: Record<FileKind, number> = {
  video: 2048 * MEBIBYTE,
  audio: 2048 * MEBIBYTE,
  image: 50 * MEBIBYTE,
};

/** Returns a function that resolves to null on cancel, and rejects a file of an invalid size. */
export function useContentFilePicker() {
  const { files } = usePlatform();
  return async function pickFile(kind: FileKind): Promise<LocalFile | null> {
    const file = await files.pickDocument([kind]);
    if (file?.sizeBytes === 0) {
      throw new AppError('content_empty', 'The picked file has sizeBytes=0');
    }
    if (file && file.sizeBytes > MAX_BYTES_BY_KIND[kind]) {
      throw new AppError('content_too_large', `File too large: sizeBytes=${file.sizeBytes}`);
    }
    return file;
  };
}
