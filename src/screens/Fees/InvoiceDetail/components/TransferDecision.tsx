import { useState } from 'react';
import * as v from 'valibot';
import { useConfirmTransfer, useRejectTransfer } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { Button, FormSheet, FormTextField, Row } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAction } from '../../../../hooks/useAction';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useFormatters } from '../../../../hooks/useFormatters';

const schema = v.object({ reason: v.string() });

interface Props {
  invoiceId: string;
  transfer: Schemas['PaymentIntentResponse'];
}

function RejectionSheet({ invoiceId, transfer, onClose }: Props & { onClose(): void }) {
  const { control, createSubmitHandler } = useAppForm(schema, { reason: '' });
  const rejectMutation = useRejectTransfer(invoiceId, transfer.id);
  const { showToast } = useFeedback();

  const rejectTransfer = createSubmitHandler(async body => {
    await rejectMutation.mutateAsync(body);
    showToast('Payment rejected');
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title="Reject this payment?"
      submitLabel="Reject payment"
      onSubmit={rejectTransfer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        hint="The student sees this, and can pay again."
        maxLength={200}
      />
    </FormSheet>
  );
}

/** The buttons with which management answers a transfer that a student reported. */
export function TransferDecision({ invoiceId, transfer }: Props) {
  const [isRejecting, setIsRejecting] = useState(false);
  const confirmMutation = useConfirmTransfer(invoiceId, transfer.id);
  const { formatMoney } = useFormatters();
  const runAction = useAction();

  const confirmTransfer = () =>
    runAction(() => confirmMutation.mutateAsync(), {
      confirmation: {
        title: `Did ${formatMoney(transfer.amount)} arrive?`,
        message:
          'Check your bank statement first. Confirming issues a receipt and can’t be undone.',
        confirmLabel: 'Confirm',
      },
      successMessage: 'Payment confirmed',
    });

  return (
    <Row>
      <Button label="Reject" variant="dangerOutline" onPress={() => setIsRejecting(true)} />
      <Button
        label="Confirm payment"
        isBusy={confirmMutation.isPending}
        isFlexible
        onPress={confirmTransfer}
      />
      {isRejecting && (
        <RejectionSheet
          invoiceId={invoiceId}
          transfer={transfer}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}
