import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import {
  useExportReport,
  useReportChart,
  useReportRows,
  useSaveReportSettings,
} from '../../../../api/reports';
import type { Schemas } from '../../../../api/types';
import { useLinkedRefetch } from '../../../../api/useLinkedRefetch';
import {
  AppText,
  Header,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchField,
} from '../../../../components';
import { useAppServices } from '../../../../context/AppContext';
import { useAction } from '../../../../hooks/useAction';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useShareCsv } from '../../../../hooks/useShareCsv';
import { formatCount } from '../../../../utils/text';
import { ChartCard } from './ChartCard';
import { ColumnsButton, FilterBar, SortChip } from './ReportControls';
import { ReportRowCard } from './ReportRowCard';

interface Props {
  report: Schemas['ReportResponse'];
  initialFilters?: string[];
  /** The control that switches between reports. */
  tabs: ReactNode;
}

export function ReportView({ report, initialFilters = report.settings.filters, tabs }: Props) {
  const [settings, setSettings] = useState({ ...report.settings, filters: initialFilters });
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const rows = useReportRows(report.key, { ...settings, search });
  const chart = useReportChart(report.key, { filters: settings.filters, search });
  useLinkedRefetch(rows, chart);
  const saveMutation = useSaveReportSettings(report.key);
  const exportMutation = useExportReport(report.key);
  const { clock } = useAppServices();
  const { getDayKey } = useFormatters();
  const shareCsv = useShareCsv();
  const runAction = useAction();

  const columns = report.columns.filter(({ key }) => settings.columns.includes(key));
  const isFiltered = settings.filters.length > 0 || search !== '';
  const isEmpty = rows.data?.totalCount === 0;

  function changeSettings(changes: Partial<Schemas['ReportSettings']>) {
    setSettings({ ...settings, ...changes });
    saveMutation.mutate({ ...settings, ...changes });
  }

  const exportReport = () =>
    runAction(async () => {
      const text = await exportMutation.mutateAsync({ ...settings, search });
      await shareCsv(`${report.title} ${getDayKey(clock.getNow())}.csv`, text);
    });

  const controlProps = { report, settings, onChange: changeSettings };
  const actions = (
    <>
      <ColumnsButton {...controlProps} />
      <IconButton
        icon={Share2}
        label="Export as CSV"
        tone="accent"
        isBusy={exportMutation.isPending}
        isDisabled={isEmpty}
        onPress={exportReport}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title="Reports" actions={actions}>
          {tabs}
          <SearchField label="Search students" value={searchText} onChange={setSearchText} />
        </Header>
      }
    >
      <PagedList
        query={rows}
        getKey={row => row.id}
        header={
          <>
            {(isFiltered || !isEmpty) && <FilterBar {...controlProps} />}
            {!isEmpty && !search && chart.data && <ChartCard chart={chart.data} />}
            {!isEmpty && (
              <Row>
                <AppText variant="heading" isFlexible>
                  {rows.data && formatCount(rows.data.totalCount, report.rowNoun)}
                </AppText>
                <SortChip {...controlProps} />
              </Row>
            )}
          </>
        }
        renderItem={row => <ReportRowCard row={row} columns={columns} />}
        isFiltered={isFiltered}
        emptyState={{ icon: ChartColumn, message: report.emptyMessage }}
      />
    </Screen>
  );
}
