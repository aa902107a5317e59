import type { Schemas } from '../../../api/types';
import { AppText, Badge, Column, HeroCard, ProgressBar, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

interface Props {
  summary: Schemas['FeeSummary'];
  /** Management leads with what was collected, and a student with what is left. */
  figure: 'collectedAmount' | 'balance';
}

export function FeeHero({ summary, figure }: Props) {
  const { formatMoney } = useFormatters();
  const { invoicedAmount, collectedAmount, overdueCount } = summary;
  const percent = (100 * Number(collectedAmount)) / Number(invoicedAmount);
  const progressText =
    figure === 'balance'
      ? `${formatMoney(collectedAmount)} of ${formatMoney(invoicedAmount)} paid`
      : `${Math.floor(percent)}% of ${formatMoney(invoicedAmount)}`;
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="caption" color="onDarkSecondary">
          {figure === 'balance' ? 'Left to pay' : 'Fees collected'}
        </AppText>
        <AppText variant="display" color="onDark" numberOfLines={1} adjustsFontSizeToFit isTabular>
          {formatMoney(summary[figure])}
        </AppText>
      </Column>
      <ProgressBar ratio={percent / 100} label="Share of fees paid" isOnDark />
      <Row>
        <AppText variant="caption" color="onDarkSecondary" isFlexible>
          {Number(invoicedAmount) > 0 ? progressText : 'No invoices yet'}
        </AppText>
        {overdueCount > 0 && (
          <Badge label={`${overdueCount.toLocaleString('en')} overdue`} tone="warning" />
        )}
      </Row>
    </HeroCard>
  );
}
