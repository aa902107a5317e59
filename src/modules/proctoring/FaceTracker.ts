type FaceEventType = 'face_missing' | 'multiple_faces';

/** A condition that lasts for fewer consecutive checks than this is not reported. */
const SUSTAINED_CHECK_COUNT = 3;
/** A condition that persists is reported again after this many checks. */
const REPEAT_CHECK_COUNT = 30;

/** Turns a series of face counts into proctor event types. */
export class FaceTracker {
  private eventType?: FaceEventType;
  private checkCount = 0;

  addFaceCount(faceCount: number): FaceEventType | undefined {
    const violationType = faceCount === 0 ? 'face_missing' : 'multiple_faces';
    const eventType = faceCount === 1 ? undefined : violationType;
    this.checkCount = eventType === this.eventType ? this.checkCount + 1 : 1;
    this.eventType = eventType;
    return this.checkCount % REPEAT_CHECK_COUNT === SUSTAINED_CHECK_COUNT ? eventType : undefined;
  }
}
