import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Skeleton, type SkeletonShape } from '../atoms/Skeleton';
import { ErrorState } from '../molecules/EmptyState';
import { Notice } from '../molecules/Notice';

export function StaleDataNotice({ onRetry }: { onRetry(): unknown }) {
  return (
    <Notice
      title="Couldn’t refresh."
      message="This may be out of date."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  skeleton?: SkeletonShape;
  children(data: Data): ReactNode;
}

/** Shows a query as a skeleton, an error with a retry, or its data. */
export function QueryView<Data>({ query, skeleton = 'detail', children }: Props<Data>) {
  if (query.data === undefined) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton shape={skeleton} />
    );
  }
  return (
    <>
      {query.error && <StaleDataNotice onRetry={query.refetch} />}
      {children(query.data)}
    </>
  );
}
