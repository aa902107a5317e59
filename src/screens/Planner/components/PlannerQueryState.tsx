import type { UseQueryResult } from '@tanstack/react-query';
import { LoadErrorNotice, Skeleton, StaleDataNotice } from '../../../components';

/** A query's loading or error state, compact enough to fit below the calendar. */
export function PlannerQueryState({ query }: { query: UseQueryResult }) {
  if (query.data) {
    return query.error && <StaleDataNotice onRetry={query.refetch} />;
  }
  return query.error ? (
    <LoadErrorNotice title="Couldn’t load the tests." error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton shape="rows" itemCount={2} />
  );
}
