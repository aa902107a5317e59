import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useFeeSummary, useInvoices } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { Card, ListRow, SectionHeader } from '../../../../components';
import { AmountRow } from '../../../Fees/components/AmountRow';
import { InvoiceRow } from '../../../Fees/components/InvoiceRow';
import { PagedRowGroup, SECTION_PAGE_SIZE } from './PagedRowGroup';

export function StudentFees({ student }: { student: Schemas['MemberResponse'] }) {
  const navigation = useNavigation();
  const invoices = useInvoices({ memberId: student.id, limit: SECTION_PAGE_SIZE });
  const { data: summary } = useFeeSummary(student.id);
  return (
    <>
      <SectionHeader
        title="Fees"
        action={{
          label: 'New invoice',
          onPress: () => navigation.navigate('NewInvoice', { student }),
        }}
      />
      {summary && Number(summary.invoicedAmount) > 0 && (
        <Card padding="md">
          <AmountRow
            amountsByLabel={{
              Invoiced: summary.invoicedAmount,
              Paid: summary.collectedAmount,
              Balance: summary.balance,
            }}
          />
        </Card>
      )}
      <PagedRowGroup
        query={invoices}
        renderRow={invoice => <InvoiceRow key={invoice.id} invoice={invoice} />}
        emptyRow={
          <ListRow icon={Wallet} title="Nothing yet" subtitle="This student has no invoices." />
        }
      />
    </>
  );
}
