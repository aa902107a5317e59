import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ListRowProps } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { ScreenProps } from '../../../../navigation/types';
import { formatCount, joinDetails } from '../../../../utils/text';
import type { Overview } from './useOverview';

/** The rows of "Needs your attention" that concern fees and enrolment. */
export function useAttentionRows({ counts, fees, allocations }: Overview): ListRowProps[] {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const { formatMoney } = useFormatters();
  const rows: ListRowProps[] = [];

  if (fees.toConfirmCount > 0) {
    rows.push({
      icon: Wallet,
      tone: 'warning',
      title: `${formatCount(fees.toConfirmCount, 'payment')} to confirm`,
      subtitle: `${formatMoney(fees.toConfirmAmount)} by bank transfer or UPI`,
      onPress: () => navigation.push('Fees', { view: 'to_confirm' }),
    });
  }
  for (const { name, teacherNames, batchNames, studentCount } of allocations) {
    if (batchNames && !teacherNames) {
      rows.push({
        icon: Users,
        tone: 'info',
        title: `${name} has no teacher`,
        subtitle: joinDetails(batchNames, formatCount(studentCount, 'student')),
        onPress: () => navigation.push('Classrooms'),
      });
    }
  }
  if (counts.unassignedStudentCount > 0) {
    rows.push({
      icon: Layers,
      tone: 'review',
      title: `${formatCount(counts.unassignedStudentCount, 'student')} without a batch`,
      subtitle: 'They see no tests or lectures yet',
      onPress: () => navigation.push('People', { batchId: null }),
    });
  }
  if (fees.overdueCount > 0) {
    rows.push({
      icon: Clock,
      tone: 'danger',
      title: formatCount(fees.overdueCount, 'overdue invoice'),
      subtitle: `${formatMoney(fees.overdueAmount)} still to collect`,
      onPress: () => navigation.push('Fees', { view: 'overdue' }),
    });
  }
  return rows;
}
