import { AppText, Column, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** Amounts side by side. They are too wide for the type size of StatRow. */
export function AmountRow({ amountsByLabel }: { amountsByLabel: Record<string, string> }) {
  const { formatMoney } = useFormatters();
  return (
    <Row justify="space-around" canWrap>
      {Object.entries(amountsByLabel).map(([label, amount]) => (
        <Column key={label} accessible gap="xxs" align="center">
          <AppText variant="heading" isTabular>
            {formatMoney(amount)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
