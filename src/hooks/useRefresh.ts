import { useState } from 'react';

/** Pull-to-refresh state that ignores refetches which the user did not start. */
export function useRefresh(refetch?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    refetch?.().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
