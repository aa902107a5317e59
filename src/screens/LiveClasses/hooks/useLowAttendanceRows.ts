import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useReportRows } from '../../../api/reports';
import type { ListRowProps } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';

const REPORT = { reportKey: 'attendance', filters: ['recent:0-75'] };

/** The row of "Needs your attention" that concerns attendance, if any student's is low. */
export function useLowAttendanceRows(): ListRowProps[] {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const { data } = useReportRows(REPORT.reportKey, { filters: REPORT.filters, limit: 1 });
  if (!data?.totalCount) {
    return [];
  }
  return [
    {
      icon: ChartColumn,
      tone: 'danger',
      title: `${formatCount(data.totalCount, 'student')} below 75% attendance`,
      subtitle: 'In the last 30 days',
      onPress: () => navigation.push('Reports', REPORT),
    },
  ];
}
