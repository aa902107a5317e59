import type { PagedQuery } from '../../api/usePagedQuery';
import { Button } from '../atoms/Button';
import { Skeleton, type SkeletonShape } from '../atoms/Skeleton';
import { EmptyState, NoMatchesState, type EmptyStateProps } from '../molecules/EmptyState';
import { List, type ListProps } from './List';
import { QueryPlaceholder, StaleDataNotice } from './QueryView';

interface Props<Item> extends Pick<ListProps<Item>, 'getKey' | 'renderItem' | 'header'> {
  query: PagedQuery<Item>;
  emptyState: EmptyStateProps;
  /** An empty filtered list says "No matches" instead of showing `emptyState`. */
  isFiltered?: boolean;
  skeleton?: SkeletonShape;
}

/** A list route with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  emptyState,
  isFiltered,
  skeleton,
  header,
  ...listProps
}: Props<Item>) {
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchNextPageError } = query;
  const isStale = Boolean(data && error && !isFetchNextPageError);

  function renderPlaceholder() {
    if (data) {
      return isFiltered ? <NoMatchesState /> : <EmptyState {...emptyState} />;
    }
    return <QueryPlaceholder error={error} onRetry={refetch} skeleton={skeleton} />;
  }

  function renderFooter() {
    if (isFetchNextPageError) {
      return (
        <Button label="Couldn’t load more. Try again" variant="outline" onPress={fetchNextPage} />
      );
    }
    return query.isFetchingNextPage ? <Skeleton shape={skeleton} itemCount={1} /> : null;
  }

  return (
    <List
      {...listProps}
      items={data?.items ?? []}
      header={
        (isStale || header) && (
          <>
            {isStale && <StaleDataNotice onRetry={refetch} />}
            {header}
          </>
        )
      }
      placeholder={renderPlaceholder()}
      footer={renderFooter()}
      onRefresh={refetch}
      onEndReached={() => hasNextPage && !query.isFetchingNextPage && fetchNextPage()}
    />
  );
}
