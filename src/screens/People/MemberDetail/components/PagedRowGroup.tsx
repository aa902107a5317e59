import type { ReactElement } from 'react';
import type { PagedQuery } from '../../../../api/usePagedQuery';
import { QueryView, Row, RowGroup, TextButton } from '../../../../components';

export const SECTION_PAGE_SIZE = 5;

interface Props<Item> {
  query: PagedQuery<Item>;
  renderRow(item: Item): ReactElement;
  emptyRow: ReactElement;
}

/** A short list inside a scrolling screen, which loads further pages on request. */
export function PagedRowGroup<Item>({ query, renderRow, emptyRow }: Props<Item>) {
  return (
    <QueryView query={query} skeleton="rows">
      {({ items }) => (
        <RowGroup>
          {items.length > 0 ? items.map(renderRow) : emptyRow}
          {query.hasNextPage && (
            <Row justify="center">
              <TextButton
                label={query.isFetchingNextPage ? 'Loading…' : 'Show more'}
                onPress={query.fetchNextPage}
              />
            </Row>
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}
