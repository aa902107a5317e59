import type { AttemptSession, AttemptState } from '../../../modules/answerQueue/AttemptSession';

export interface PlayerViewProps {
  session: AttemptSession;
  state: AttemptState;
}
