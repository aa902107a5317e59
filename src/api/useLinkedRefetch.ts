import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetches a summary whenever its list is refetched, so that totals agree with the rows shown. */
export function useLinkedRefetch(
  { isRefetching }: Pick<UseQueryResult, 'isRefetching'>,
  { refetch }: Pick<UseQueryResult, 'refetch'>,
): void {
  useEffect(() => {
    if (isRefetching) {
      refetch({ cancelRefetch: false });
    }
  }, [isRefetching, refetch]);
}
