import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../theme';
import { Column } from '../atoms/Layout';

export interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached'> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so keep their state in the screen and not in the row. */
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactNode;
  footer?: ReactElement | null;
  /** Shown when `items` is empty. */
  placeholder?: ReactElement;
  onRefresh?(): Promise<unknown>;
}

/** A screen's scrolling body as a FlashList, with the gutter and the spacing between cards. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  placeholder,
  onRefresh,
  onEndReached,
}: ListProps<Item>) {
  const paddingBottom = useBottomInset();
  const refreshProps = useRefresh(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={styles.section}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header ? <Column style={styles.section}>{header}</Column> : null}
      ListEmptyComponent={<View style={styles.section}>{placeholder}</View>}
      ListFooterComponent={footer && <View style={styles.section}>{footer}</View>}
      contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      {...(onRefresh && refreshProps)}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
