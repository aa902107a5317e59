import type { LiveClass } from '../../../api/liveClasses';
import type { Schemas } from '../../../api/types';
import type { ClassSession } from '../../../modules/liveMedia/ClassSession';

export interface RoomProps {
  liveClass: LiveClass;
  session: ClassSession;
  room: Schemas['RoomState'];
}
