import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useFetchReceipt } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { IconButton, ListRow, RowGroup, SectionHeader } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useAction } from '../../../../hooks/useAction';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/text';
import { PAYMENT_METHOD_LABELS } from '../../invoiceFields';

function ReceiptRow({
  invoiceId,
  payment,
}: {
  invoiceId: string;
  payment: Schemas['PaymentResponse'];
}) {
  const receiptMutation = useFetchReceipt(invoiceId);
  const { files } = usePlatform();
  const { formatMoney, formatDate } = useFormatters();
  const runAction = useAction();
  const name = `Receipt ${payment.receiptNumber}`;

  const shareReceipt = () =>
    runAction(async () => {
      const text = await receiptMutation.mutateAsync(payment.id);
      await files.shareTextFile({ name: `${name}.html`, mimeType: 'text/html', text });
    });

  return (
    <ListRow
      icon={ReceiptText}
      tone="success"
      title={joinDetails(name, formatMoney(payment.amount))}
      subtitle={joinDetails(
        formatDate(payment.createdAt),
        PAYMENT_METHOD_LABELS[payment.method],
        payment.reference,
      )}
      trailing={
        <IconButton
          icon={Share2}
          label={`Share: ${name}`}
          isBusy={receiptMutation.isPending}
          onPress={shareReceipt}
        />
      }
    />
  );
}

export function Receipts({ invoice: { id, payments } }: { invoice: Schemas['InvoiceDetail'] }) {
  return (
    <>
      <SectionHeader title="Receipts" />
      <RowGroup>
        {payments.map(payment => (
          <ReceiptRow key={payment.id} invoiceId={id} payment={payment} />
        ))}
        {payments.length === 0 && (
          <ListRow
            icon={ReceiptText}
            title="Nothing yet"
            subtitle="Each confirmed payment gets a numbered receipt."
          />
        )}
      </RowGroup>
    </>
  );
}
