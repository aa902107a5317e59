import { useSession } from '../../../context/MemberContext';
import { useServerNow } from '../../../hooks/useServerNow';

const MAX_OFFLINE_MS = 30 * 24 * 60 * 60 * 1000;

export const ONLINE_CHECK_MESSAGE =
  'You’ve been offline for over 30 days. Connect once to keep using your downloads.';

/** Each session renewal confirms that the member is active, and updates `serverTime`. */
export function useIsOnlineCheckDue(): boolean {
  const { serverTime } = useSession();
  return useServerNow() - Date.parse(serverTime) > MAX_OFFLINE_MS;
}
