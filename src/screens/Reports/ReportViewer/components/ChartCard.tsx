import { useState } from 'react';
import type { Schemas } from '../../../../api/types';
import { BarChart, Card, CardHeader } from '../../../../components';
import { useValueFormatter } from '../useValueFormatter';

const COLLAPSED_BAR_COUNT = 5;

export function ChartCard({ chart: { title, type, bars } }: { chart: Schemas['ReportChart'] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const formatValue = useValueFormatter();
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${bars.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  return (
    <Card>
      <CardHeader
        title={title}
        action={bars.length > COLLAPSED_BAR_COUNT ? toggleAction : undefined}
      />
      <BarChart
        bars={visibleBars.map(({ label, value }) => ({
          label,
          value: Number(value),
          valueText: formatValue(type, value),
        }))}
      />
    </Card>
  );
}
