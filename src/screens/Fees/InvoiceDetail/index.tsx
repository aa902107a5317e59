import { useState } from 'react';
import { useInvoice } from '../../../api/invoices';
import type { Schemas } from '../../../api/types';
import { Button, Header, QueryView, Screen, ScrollBody } from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/types';
import { findOpenTransfer, isPayable } from '../invoiceFields';
import { InvoiceHero } from './components/InvoiceHero';
import { ManagementActions } from './components/ManagementActions';
import { PaymentNotice } from './components/PaymentNotice';
import { PaySheet } from './components/PaySheet';
import { Receipts } from './components/Receipts';
import { RecordPaymentSheet } from './components/RecordPaymentSheet';
import { TransferDecision } from './components/TransferDecision';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  const { invoiceId, startsPayment = false } = route.params;
  const invoiceQuery = useInvoice(invoiceId);
  const [isPaying, setIsPaying] = useState(startsPayment);
  const { formatMoney } = useFormatters();
  const isManager = useSession().member.role === 'management';
  const PaymentSheet = isManager ? RecordPaymentSheet : PaySheet;
  const { data } = invoiceQuery;

  function renderFooter(invoice: Schemas['InvoiceDetail']) {
    const transfer = findOpenTransfer(invoice);
    if (transfer && isManager) {
      return <TransferDecision invoiceId={invoiceId} transfer={transfer} />;
    }
    const label = isManager ? 'Record a payment' : `Pay ${formatMoney(invoice.balance)}`;
    return isPayable(invoice) && <Button label={label} onPress={() => setIsPaying(true)} />;
  }

  return (
    <Screen
      header={<Header title="Invoice" subtitle={isManager ? data?.memberName : undefined} />}
      footer={data && renderFooter(data)}
    >
      <ScrollBody onRefresh={invoiceQuery.refetch}>
        <QueryView query={invoiceQuery}>
          {invoice => (
            <>
              <InvoiceHero invoice={invoice} />
              <PaymentNotice invoice={invoice} />
              <Receipts invoice={invoice} />
              {isManager && <ManagementActions invoice={invoice} />}
            </>
          )}
        </QueryView>
      </ScrollBody>
      {isPaying && data && isPayable(data) && (
        <PaymentSheet invoice={data} onClose={() => setIsPaying(false)} />
      )}
    </Screen>
  );
}
