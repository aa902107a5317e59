import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useFeeSummary, useInvoices } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { useLinkedRefetch } from '../../../../api/useLinkedRefetch';
import {
  AppText,
  Button,
  Card,
  Column,
  Divider,
  Header,
  PagedList,
  Row,
  Screen,
} from '../../../../components';
import { joinDetails } from '../../../../utils/text';
import { FeeHero } from '../../components/FeeHero';
import { InvoiceBadge } from '../../components/InvoiceBadge';
import { useInvoiceText } from '../../hooks/useInvoiceText';

const POLL_INTERVAL_MS = 15_000;

function InvoiceCard({ invoice }: { invoice: Schemas['InvoiceResponse'] }) {
  const navigation = useNavigation();
  const { amountText, dueText, partPaidText } = useInvoiceText(invoice);
  const { id: invoiceId, title, status } = invoice;
  const detailsLabel = status === 'paid' ? 'Receipt' : 'Details';
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="xxs" isFlexible>
          <AppText variant="heading">{title}</AppText>
          <AppText color="textSecondary">{joinDetails(dueText, partPaidText)}</AppText>
        </Column>
        <InvoiceBadge invoice={invoice} />
      </Row>
      <Divider />
      <Row canWrap justify="space-between">
        <AppText variant="heading" isTabular>
          {amountText}
        </AppText>
        <Row>
          <Button
            label={detailsLabel}
            accessibilityLabel={`${detailsLabel}: ${title}`}
            variant="outline"
            isSmall
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
          />
          {(status === 'due' || status === 'failed') && (
            <Button
              label="Pay"
              accessibilityLabel={`Pay: ${title}`}
              variant="soft"
              isSmall
              onPress={() =>
                navigation.navigate('InvoiceDetail', { invoiceId, startsPayment: true })
              }
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}

export function StudentInvoices() {
  const invoices = useInvoices({}, POLL_INTERVAL_MS);
  const summary = useFeeSummary();
  useLinkedRefetch(invoices, summary);
  const hasInvoices = Boolean(invoices.data?.totalCount);
  return (
    <Screen header={<Header title="Fees" />}>
      <PagedList
        query={invoices}
        skeleton="detail"
        getKey={invoice => invoice.id}
        header={hasInvoices && summary.data && <FeeHero summary={summary.data} figure="balance" />}
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        emptyState={{ icon: Wallet, message: 'Invoices from your institute will appear here.' }}
      />
    </Screen>
  );
}
