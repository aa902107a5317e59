import type { Schemas } from '../../../../api/types';
import { AppText, Column, HeroCard, ProgressBar, Row } from '../../../../components';
import { joinDetails } from '../../../../utils/text';
import { InvoiceBadge } from '../../components/InvoiceBadge';
import { useInvoiceText } from '../../hooks/useInvoiceText';

export function InvoiceHero({ invoice }: { invoice: Schemas['InvoiceDetail'] }) {
  const { amountText, dueText, partPaidText } = useInvoiceText(invoice);
  return (
    <HeroCard>
      <Row aria-live="polite">
        <InvoiceBadge invoice={invoice} />
      </Row>
      <Column gap="xxs">
        <AppText variant="heading" color="onDark">
          {invoice.title}
        </AppText>
        <AppText variant="display" color="onDark" numberOfLines={1} adjustsFontSizeToFit isTabular>
          {amountText}
        </AppText>
        <AppText color="onDarkSecondary">{joinDetails(dueText, partPaidText)}</AppText>
      </Column>
      {partPaidText !== null && (
        <ProgressBar
          ratio={Number(invoice.paidAmount) / Number(invoice.amount)}
          label={partPaidText}
          isOnDark
        />
      )}
    </HeroCard>
  );
}
