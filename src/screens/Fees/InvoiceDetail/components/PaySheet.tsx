import CreditCard from 'lucide-react-native/icons/credit-card';
import { useController } from 'react-hook-form';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { usePaymentOptions, useStartPayment } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import {
  FormSheet,
  FormTextField,
  Notice,
  QueryView,
  SegmentedControl,
} from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useFormatters } from '../../../../hooks/useFormatters';
import { requireText } from '../../../../utils/formSchemas';
import { PAYMENT_METHOD_LABELS } from '../../invoiceFields';
import { TransferInstructions } from './TransferInstructions';

const METHOD_CHOICES = [
  { value: 'transfer', label: PAYMENT_METHOD_LABELS.transfer },
  { value: 'card', label: PAYMENT_METHOD_LABELS.card },
];

const schema = v.variant('method', [
  v.object({
    method: v.literal('transfer'),
    reference: requireText('Enter the reference from your UPI or bank app.'),
  }),
  v.object({ method: v.literal('card'), reference: v.string() }),
]);

export function PaySheet({
  invoice,
  onClose,
}: {
  invoice: Schemas['InvoiceDetail'];
  onClose(): void;
}) {
  const { control, createSubmitHandler } = useAppForm(schema, {
    method: 'transfer',
    reference: '',
  });
  const { field: method } = useController({ control, name: 'method' });
  const optionsQuery = usePaymentOptions();
  const paymentMutation = useStartPayment(invoice.id);
  const { formatMoney } = useFormatters();
  const { showToast } = useFeedback();
  const isCard = method.value === 'card';

  const startPayment = createSubmitHandler(async body => {
    const { checkoutUrl } = await paymentMutation.mutateAsync(body);
    if (checkoutUrl) {
      await Linking.openURL(checkoutUrl);
    } else {
      showToast('Sent to the office to confirm');
    }
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={`Pay ${formatMoney(invoice.balance)}`}
      submitLabel={isCard ? 'Continue to card payment' : 'I’ve paid'}
      onSubmit={startPayment}
      onClose={onClose}
    >
      <QueryView query={optionsQuery} skeleton="rows">
        {options => (
          <>
            {options.acceptsCard && (
              <SegmentedControl
                choices={METHOD_CHOICES}
                value={method.value}
                onChange={method.onChange}
              />
            )}
            {isCard ? (
              <Notice
                tone="info"
                icon={CreditCard}
                message="A secure payment page opens in your browser. This invoice updates by itself once the payment goes through."
              />
            ) : (
              <>
                <TransferInstructions invoice={invoice} options={options} />
                <FormTextField
                  control={control}
                  name="reference"
                  label="Then enter its reference"
                  hint="The transaction ID or UTR that your UPI or bank app shows."
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              </>
            )}
          </>
        )}
      </QueryView>
    </FormSheet>
  );
}
