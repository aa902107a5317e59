import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Page } from './types';

const MAX_PAGE_SIZE = 200;

interface Options<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  /** Search results are not persisted, and stay on screen while the next search loads. */
  isSearch?: boolean;
  refetchInterval?: number;
  subscribed?: boolean;
}

function mergePages<Item>({ pages }: { pages: Page<Item>[] }) {
  return { items: pages.flatMap(page => page.items), totalCount: pages[0]?.totalCount ?? 0 };
}

/** Loads a list route page by page. Show the result with PagedList. */
export function usePagedQuery<Item>({ fetchPage, isSearch, ...options }: Options<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages<Item>,
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: { persist: !isSearch },
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

/** Loads every page of a short list, such as the options of a picker. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
