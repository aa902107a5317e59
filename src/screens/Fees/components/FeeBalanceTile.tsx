import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useFeeSummary } from '../../../api/invoices';
import { HomeTile, type HomeTileProps } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

export function FeeBalanceTile() {
  const navigation = useNavigation();
  const { data: summary, isError } = useFeeSummary();
  const { formatMoney, formatDayKey } = useFormatters();

  function describeBalance(): Pick<HomeTileProps, 'title' | 'caption' | 'tone'> {
    if (!summary) {
      return { title: 'Fees', caption: isError ? 'Couldn’t load' : 'Checking…' };
    }
    if (summary.nextDueDate === null) {
      return { title: 'None due', caption: 'Your fees', tone: 'success' };
    }
    const title = formatMoney(summary.balance);
    if (summary.toConfirmAmount === summary.balance) {
      return { title, caption: 'Being confirmed', tone: 'info' };
    }
    if (summary.overdueCount > 0) {
      return { title, caption: `${formatMoney(summary.overdueAmount)} overdue`, tone: 'danger' };
    }
    return { title, caption: `Next: ${formatDayKey(summary.nextDueDate)}`, tone: 'warning' };
  }

  return (
    <HomeTile icon={Wallet} {...describeBalance()} onPress={() => navigation.navigate('Fees')} />
  );
}
