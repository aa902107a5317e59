import Smartphone from 'lucide-react-native/icons/smartphone';
import { Linking } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { AppText, Button, Card, Column, Notice } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useSession } from '../../../../context/MemberContext';
import { buildUpiLink } from '../upiLink';

function AccountDetail({ label, value }: { label: string; value: string | null }) {
  return value ? (
    <Column gap="xxs">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </Column>
  ) : null;
}

interface Props {
  invoice: Schemas['InvoiceDetail'];
  options: Schemas['PaymentOptions'];
}

export function TransferInstructions({ invoice, options: { upiId, bankDetails } }: Props) {
  const { institute } = useSession();
  const { showToast } = useFeedback();

  function openUpiApp(payeeId: string) {
    const link = buildUpiLink({
      upiId: payeeId,
      payeeName: institute.name,
      amount: invoice.balance,
      note: `${invoice.memberName} ${invoice.title}`,
    });
    Linking.openURL(link).catch(() =>
      showToast('No UPI app opened. Pay to the UPI ID shown here instead.', 'error'),
    );
  }

  if (!upiId && !bankDetails) {
    return (
      <Notice
        tone="info"
        message="Your institute hasn’t added its bank details yet. Ask the office for them, or pay there."
      />
    );
  }
  return (
    <Card>
      <AppText variant="strong">First, send the money</AppText>
      {upiId ? (
        <Button
          label="Open a UPI app"
          icon={Smartphone}
          variant="soft"
          onPress={() => openUpiApp(upiId)}
        />
      ) : null}
      <AccountDetail label="UPI ID" value={upiId} />
      <AccountDetail label="Bank account" value={bankDetails} />
    </Card>
  );
}
