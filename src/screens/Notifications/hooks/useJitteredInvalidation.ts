import { useQueryClient, type QueryKey } from '@tanstack/react-query';

export const MAX_REFETCH_DELAY_MS = 10_000;

/**
 * Returns a function that marks queries stale at once and refetches them after a random delay.
 * The delay spreads the requests of the phones that received the same event.
 */
export function useJitteredInvalidation() {
  const queryClient = useQueryClient();
  return function invalidateWithJitter(queryKey: QueryKey): void {
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    setTimeout(
      () => queryClient.invalidateQueries({ queryKey }),
      Math.random() * MAX_REFETCH_DELAY_MS,
    );
  };
}
