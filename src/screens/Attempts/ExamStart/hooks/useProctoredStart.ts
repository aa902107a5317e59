import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useStartAttempt } from '../../../../api/attempts';
import { usePlatform } from '../../../../context/AppContext';
import { useApi } from '../../../../context/MemberContext';
import type { LocalFile } from '../../../../platform/files';
import type { FaceCameraHandle } from '../../../../platform/proctoring';
import { AppError } from '../../../../services/errors';
import { uploadImage } from '../../../../services/uploadImage';
import { calculateRetryDelay, shouldRetryUnavailable } from '../../../../utils/backoff';

/** Takes and uploads the selfie, and only then starts the attempt and its clock. */
export function useProctoredStart(examId: string, camera: RefObject<FaceCameraHandle | null>) {
  const api = useApi();
  const { files, proctoring } = usePlatform();
  const uploadMutation = useMutation({
    mutationFn: (photo: LocalFile) => uploadImage(api, files, photo),
    retry: shouldRetryUnavailable,
    retryDelay: calculateRetryDelay,
  });
  const startMutation = useStartAttempt();

  async function startWithSelfie() {
    const capture = await camera.current?.captureFaces().catch(() => undefined);
    if (!capture) {
      throw new AppError('camera_unavailable', 'The selfie could not be captured');
    }
    try {
      if (capture.faceCount !== 1) {
        throw new AppError(
          'one_face_required',
          `The selfie needs one face: faceCount=${capture.faceCount}`,
        );
      }
      const { url } = await uploadMutation.mutateAsync(capture.photo);
      return await startMutation.mutateAsync({ examId, selfieUrl: url });
    } finally {
      proctoring.deletePhoto(capture.photo);
    }
  }

  return useMutation({ mutationFn: startWithSelfie });
}
