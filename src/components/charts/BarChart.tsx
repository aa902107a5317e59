import type { ColorName } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Layout';
import { ProgressBar } from '../atoms/ProgressBar';

interface ChartBar {
  label: string;
  value: number;
  /** The value as the user reads it, such as "₹12,500". */
  valueText: string;
  color?: ColorName;
}

interface Props {
  bars: readonly ChartBar[];
  /** The value of a full bar. It defaults to the largest value. */
  maxValue?: number;
}

/** Horizontal bars, which leave room for long labels on a phone. */
export function BarChart({ bars, maxValue = Math.max(...bars.map(bar => bar.value)) }: Props) {
  return (
    <Column>
      {bars.map(({ label, value, valueText, color }, index) => (
        <Column key={index} gap="xs">
          <Row>
            <AppText numberOfLines={1} isFlexible>
              {label}
            </AppText>
            <AppText variant="label" isTabular>
              {valueText}
            </AppText>
          </Row>
          <Column aria-hidden>
            <ProgressBar ratio={value / maxValue} label={label} color={color} />
          </Column>
        </Column>
      ))}
    </Column>
  );
}
