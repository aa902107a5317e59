import { useEffect, useRef, useState } from 'react';
import { useUploadRecording } from '../../../api/doubts';
import type { Schemas } from '../../../api/types';
import { usePlatform } from '../../../context/AppContext';
import { AppError } from '../../../services/errors';
import { MEBIBYTE } from '../../../utils/fileSizes';

/** The server's limit, repeated here so that a file is refused as soon as it is picked. */
const MAX_RECORDING_BYTES = 100 * MEBIBYTE;

/** Picks an audio or video file and uploads it. Unmounting cancels the upload. */
export function useRecordingUpload() {
  const { files } = usePlatform();
  const uploadMutation = useUploadRecording();
  const controller = useRef<AbortController>(null);
  const [uploadedRatio, setUploadedRatio] = useState(0);

  useEffect(() => () => controller.current?.abort(), []);

  /** Resolves to the recording's URL, or to null when the user cancels. */
  async function pickRecording(kind: Schemas['RecordingKind']): Promise<string | null> {
    const file = await files.pickDocument([kind]);
    if (!file) {
      return null;
    }
    if (file.sizeBytes > MAX_RECORDING_BYTES) {
      throw new AppError('recording_too_large', `File too large: sizeBytes=${file.sizeBytes}`);
    }
    controller.current = new AbortController();
    const { signal } = controller.current;
    setUploadedRatio(0);
    try {
      return (
        await uploadMutation.mutateAsync({ kind, file, signal, onUploadProgress: setUploadedRatio })
      ).url;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    }
  }

  return {
    pickRecording,
    cancelUpload: () => controller.current?.abort(),
    isUploading: uploadMutation.isPending,
    uploadedRatio,
  };
}
