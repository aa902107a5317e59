import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Schemas } from '../../../../api/types';
import { Notice } from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import { useFormatters } from '../../../../hooks/useFormatters';

/** Explains why an invoice is pending, failed or overpaid. */
export function PaymentNotice({ invoice }: { invoice: Schemas['InvoiceDetail'] }) {
  const { formatMoney, formatDateTime } = useFormatters();
  const isManager = useSession().member.role === 'management';
  const { intent, status, overpaidAmount } = invoice;

  if (Number(overpaidAmount) > 0) {
    return (
      <Notice
        title={`${formatMoney(overpaidAmount)} too much was paid.`}
        message="A card payment arrived after the invoice changed. The office can arrange a refund."
      />
    );
  }
  if (!intent) {
    return null;
  }
  const isCard = intent.method === 'card';
  if (status === 'failed') {
    return isCard ? (
      <Notice
        tone="danger"
        title="The card payment didn’t go through."
        message="The invoice can be paid again."
      />
    ) : (
      <Notice
        tone="danger"
        title="The office couldn’t confirm the transfer."
        message={intent.rejectionReason || 'The invoice can be paid again.'}
      />
    );
  }
  if (isCard) {
    return (
      <Notice
        tone="info"
        icon={Hourglass}
        title="Waiting for the card payment."
        message="This updates by itself once it goes through."
      />
    );
  }
  const reference = intent.reference ? `reference ${intent.reference}` : 'no reference';
  return (
    <Notice
      tone="info"
      icon={Hourglass}
      title={`Waiting for ${isManager ? 'you' : 'the office'} to confirm.`}
      message={`A transfer of ${formatMoney(intent.amount)} was reported ${formatDateTime(intent.createdAt)}, with ${reference}.`}
    />
  );
}
