import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useCancelInvoice } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { Avatar, ListRow, RowGroup } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { formatCount } from '../../../../utils/text';
import { isPayable, isUnpaid } from '../../invoiceFields';
import { EditInvoiceSheet } from './EditInvoiceSheet';

export function ManagementActions({ invoice }: { invoice: Schemas['InvoiceDetail'] }) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const cancelMutation = useCancelInvoice(invoice.id);
  const runAction = useAction();
  const { memberId, memberName, cancellableGroupCount } = invoice;
  const isCancellable = isPayable(invoice) && invoice.payments.length === 0;
  const groupText = formatCount(cancellableGroupCount, 'invoice');

  const cancelInvoice = () =>
    runAction(() => cancelMutation.mutateAsync('cancel'), {
      confirmation: {
        title: 'Cancel this invoice?',
        message: `${memberName} will no longer owe it. This can’t be undone.`,
        confirmLabel: 'Cancel invoice',
        cancelLabel: 'Keep it',
        isDestructive: true,
      },
      successMessage: 'Invoice cancelled',
    });
  const cancelGroup = () =>
    runAction(() => cancelMutation.mutateAsync('cancel-group'), {
      confirmation: {
        title: `Cancel ${groupText}?`,
        message:
          'This cancels every instalment of this fee for every student, except where a payment is made or pending. It can’t be undone.',
        confirmLabel: 'Cancel them',
        cancelLabel: 'Keep them',
        isDestructive: true,
      },
      successMessage: 'Invoices cancelled',
    });

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={memberName} tone="info" />}
          title={memberName}
          subtitle="Contact details, fees and results"
          onPress={() => navigation.navigate('MemberDetail', { memberId })}
        />
        {isUnpaid(invoice) && (
          <ListRow icon={Pencil} title="Correct invoice" onPress={() => setIsEditing(true)} />
        )}
        {isCancellable && (
          <ListRow
            icon={Ban}
            tone="danger"
            title="Cancel invoice"
            trailing={null}
            onPress={cancelInvoice}
          />
        )}
        {isCancellable && cancellableGroupCount > 1 && (
          <ListRow
            icon={Users}
            tone="danger"
            title="Cancel the whole fee"
            subtitle={`${groupText} sent together and still unpaid`}
            trailing={null}
            onPress={cancelGroup}
          />
        )}
      </RowGroup>
      {isEditing && <EditInvoiceSheet invoice={invoice} onClose={() => setIsEditing(false)} />}
    </>
  );
}
