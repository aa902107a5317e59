import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useReports } from '../../../api/reports';
import {
  Header,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { ReportView } from './components/ReportView';

/** Shows whichever reports the server defines. */
export function ReportViewerScreen() {
  const { params } = useRoute<ScreenProps<'Reports'>['route']>();
  const [reportKey, setReportKey] = useState(params?.reportKey);
  const { data: reports = [], error, refetch } = useReports();
  const report = reports.find(({ key }) => key === reportKey) ?? reports[0];

  if (!report) {
    return (
      <Screen header={<Header title="Reports" />}>
        <ScrollBody>
          <QueryPlaceholder error={error} onRetry={refetch} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <ReportView
      key={report.key}
      report={report}
      initialFilters={params?.reportKey === report.key ? params.filters : undefined}
      tabs={
        <SegmentedControl
          choices={reports.map(({ key, title }) => ({ value: key, label: title }))}
          value={report.key}
          onChange={setReportKey}
        />
      }
    />
  );
}
