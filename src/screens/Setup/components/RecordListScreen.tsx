import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { QueryState } from '../../../api/combineQueries';
import {
  EmptyState,
  Header,
  IconButton,
  List,
  ListRow,
  MIN_SEARCHABLE_COUNT,
  NoMatchesState,
  QueryPlaceholder,
  RowGroup,
  Screen,
  SearchField,
  StaleDataNotice,
  type ListRowProps,
} from '../../../components';
import { matchesSearch } from '../../../utils/text';

interface Props<Item> {
  title: string;
  /** The singular, lower-case name of a record. */
  noun: string;
  icon: LucideIcon;
  emptyMessage: string;
  query: QueryState<Item[]>;
  describeRecord(record: Item): Partial<ListRowProps>;
  /** `record` is undefined for a new one. */
  renderSheet(record: Item | undefined, onClose: () => void): ReactElement;
}

/** A list of named records, each of which is created and edited in a sheet. */
export function RecordListScreen<Item extends { id: string; name: string }>({
  title,
  noun,
  icon,
  emptyMessage,
  query,
  describeRecord,
  renderSheet,
}: Props<Item>) {
  const [search, setSearch] = useState('');
  const [editor, setEditor] = useState<{ record?: Item }>();
  const { data, error, refetch } = query;
  const records = data ?? [];
  const createRecord = () => setEditor({});

  function renderPlaceholder() {
    if (!data) {
      return <QueryPlaceholder error={error} onRetry={refetch} skeleton="rows" />;
    }
    const action = { label: `Add a ${noun}`, onPress: createRecord };
    return search ? (
      <NoMatchesState />
    ) : (
      <EmptyState icon={icon} message={emptyMessage} action={action} />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={title}
          actions={
            <IconButton icon={Plus} label={`New ${noun}`} tone="accent" onPress={createRecord} />
          }
        >
          {(records.length >= MIN_SEARCHABLE_COUNT || search !== '') && (
            <SearchField
              label={`Search ${title.toLowerCase()}`}
              value={search}
              onChange={setSearch}
            />
          )}
        </Header>
      }
    >
      <List
        items={records.filter(({ name }) => matchesSearch(name, search))}
        getKey={record => record.id}
        header={Boolean(data && error) && <StaleDataNotice onRetry={refetch} />}
        renderItem={record => (
          <RowGroup>
            <ListRow
              icon={icon}
              title={record.name}
              {...describeRecord(record)}
              onPress={() => setEditor({ record })}
            />
          </RowGroup>
        )}
        placeholder={renderPlaceholder()}
        onRefresh={refetch}
      />
      {editor && renderSheet(editor.record, () => setEditor(undefined))}
    </Screen>
  );
}
