import type { UseQueryResult } from '@tanstack/react-query';
import { SectionPlaceholder, StaleDataNotice } from '../../../components';

/** A query's loading or error state, compact enough to fit below the calendar. */
export function PlannerQueryState({ query }: { query: UseQueryResult }) {
  if (query.data) {
    return query.error && <StaleDataNotice onRetry={query.refetch} />;
  }
  return (
    <SectionPlaceholder
      errorTitle="Couldn’t load the tests."
      error={query.error}
      onRetry={query.refetch}
      itemCount={2}
    />
  );
}
