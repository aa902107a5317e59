import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../api/types';
import { AppText, Avatar, Column, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { useInvoiceText } from '../hooks/useInvoiceText';
import { InvoiceBadge } from './InvoiceBadge';

interface Props {
  invoice: Schemas['InvoiceResponse'];
  showsStudent?: boolean;
}

export function InvoiceRow({ invoice, showsStudent }: Props) {
  const navigation = useNavigation();
  const { amountText, dueText, partPaidText } = useInvoiceText(invoice);
  return (
    <ListRow
      leading={showsStudent && <Avatar name={invoice.memberName} tone="info" />}
      title={showsStudent ? invoice.memberName : invoice.title}
      subtitle={showsStudent ? `${invoice.title}\n${dueText}` : joinDetails(dueText, partPaidText)}
      trailing={
        <Column gap="xs" align="flex-end">
          <AppText variant="strong" isTabular>
            {amountText}
          </AppText>
          <InvoiceBadge invoice={invoice} />
        </Column>
      }
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
