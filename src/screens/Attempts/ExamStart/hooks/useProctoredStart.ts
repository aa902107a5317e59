import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import { useStartAttempt } from '../../../../api/attempts';
import { useUploadImage } from '../../../../api/images';
import { usePlatform } from '../../../../context/AppContext';
import type { FaceCameraHandle } from '../../../../platform/proctoring';
import { AppError } from '../../../../services/errors';

/** Takes and uploads the selfie, and only then starts the attempt and its clock. */
export function useProctoredStart(examId: string, camera: RefObject<FaceCameraHandle | null>) {
  const { proctoring } = usePlatform();
  const upload = useUploadImage();
  const start = useStartAttempt();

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
      const { url } = await upload.mutateAsync(capture.photo);
      return await start.mutateAsync({ examId, selfieUrl: url });
    } finally {
      proctoring.deletePhoto(capture.photo);
    }
  }

  return useMutation({ mutationFn: startWithSelfie });
}
