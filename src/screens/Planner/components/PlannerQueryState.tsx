import type { UseQueryResult } from '@tanstack/react-query';
import { getErrorMessage } from '../../../api/errorMessages';
import { Notice, Skeleton, StaleDataNotice } from '../../../components';

/** A query's loading or error state, compact enough to fit below the calendar. */
export function PlannerQueryState({ query }: { query: UseQueryResult }) {
  if (query.data) {
    return query.error && <StaleDataNotice onRetry={query.refetch} />;
  }
  return query.error ? (
    <Notice
      title="Couldn’t load the tests."
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  ) : (
    <Skeleton shape="rows" itemCount={2} />
  );
}
