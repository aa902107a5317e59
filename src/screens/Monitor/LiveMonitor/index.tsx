import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useExam } from '../../../api/exams';
import { useMonitorRows } from '../../../api/proctoring';
import {
  Badge,
  ChipBar,
  EmptyState,
  Header,
  IconButton,
  List,
  NoMatchesState,
  QueryPlaceholder,
  Screen,
  SearchField,
  StaleDataNotice,
  StatRow,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/types';
import { matchesSearch } from '../../../utils/text';
import { ReadmitSheet } from '../components/ReadmitSheet';
import { ROW_FILTERS, sortByAttention, type MonitorRow, type RowFilterName } from '../monitorRows';
import { MonitorCard } from './components/MonitorCard';

const COUNTED_FILTERS: RowFilterName[] = ['Writing', 'Submitted', 'Locked', 'Not started'];
const FILTER_NAMES = Object.keys(ROW_FILTERS) as RowFilterName[];

export function LiveMonitorScreen({ route }: ScreenProps<'LiveMonitor'>) {
  const examQuery = useExam(route.params.examId);
  const rowsQuery = useMonitorRows(route.params.examId);
  const { formatDateTime } = useFormatters();
  const [filterName, setFilterName] = useState<RowFilterName>();
  // Undefined while the search field is closed.
  const [search, setSearch] = useState<string>();
  const [readmitRow, setReadmitRow] = useState<MonitorRow>();

  const exam = examQuery.data;
  const rows = exam && rowsQuery.data;
  const error = examQuery.error ?? rowsQuery.error;
  const isSearching = search !== undefined;
  const refetchAll = () => Promise.all([examQuery.refetch(), rowsQuery.refetch()]);
  const countRows = (name: RowFilterName) => rows?.filter(ROW_FILTERS[name]).length ?? '–';
  const visibleRows = sortByAttention(rows ?? [])
    .filter(row => !filterName || ROW_FILTERS[filterName](row))
    .filter(row => !search || matchesSearch(row.name, search));

  function renderPlaceholder() {
    if (!rows) {
      return <QueryPlaceholder error={error} onRetry={refetchAll} skeleton="rows" itemCount={7} />;
    }
    return rows.length > 0 ? (
      <NoMatchesState />
    ) : (
      <EmptyState icon={Users} message="This test’s batches have no students." />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={exam?.title ?? 'Live monitor'}
          subtitle={
            exam &&
            `${exam.status === 'closed' ? 'Closed' : 'Closes'} ${formatDateTime(exam.closesAt)}`
          }
          actions={
            <>
              {exam?.status === 'open' && <Badge label="LIVE" tone="live" />}
              <IconButton
                icon={isSearching ? X : Search}
                label={isSearching ? 'Close search' : 'Search'}
                tone="onDark"
                onPress={() => setSearch(isSearching ? undefined : '')}
              />
            </>
          }
          isDark
        >
          {isSearching ? (
            <SearchField label="Search students" value={search} autoFocus onChange={setSearch} />
          ) : (
            <StatRow
              stats={COUNTED_FILTERS.map(label => ({ label, value: countRows(label) }))}
              isOnDark
            />
          )}
        </Header>
      }
    >
      <List
        items={visibleRows}
        getKey={row => row.memberId}
        renderItem={row => (
          <MonitorCard
            row={row}
            questionCount={exam?.questionIds.length ?? 0}
            onReadmit={setReadmitRow}
          />
        )}
        header={
          rows && (
            <>
              {error && <StaleDataNotice onRetry={refetchAll} />}
              <ChipBar
                choices={[
                  { value: undefined, label: `All ${rows.length}` },
                  ...FILTER_NAMES.map(name => ({
                    value: name,
                    label: `${name} ${countRows(name)}`,
                  })),
                ]}
                value={filterName}
                onChange={setFilterName}
              />
            </>
          )
        }
        placeholder={renderPlaceholder()}
        onRefresh={refetchAll}
      />
      {readmitRow?.attemptId && (
        <ReadmitSheet
          row={readmitRow}
          attemptId={readmitRow.attemptId}
          isReleased={Boolean(exam?.releasedAt)}
          onClose={() => setReadmitRow(undefined)}
        />
      )}
    </Screen>
  );
}
