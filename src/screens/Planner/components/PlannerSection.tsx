import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBatches } from '../../../api/institute';
import { createChoices, FilterChip, Row, SegmentedControl } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { MonthView } from './MonthView';
import { PlannerQueryState } from './PlannerQueryState';
import { SemesterView } from './SemesterView';

const VIEW_CHOICES = [
  { value: 'month', label: 'Month' },
  { value: 'semester', label: 'Semester' },
] as const;

export function PlannerSection() {
  const [view, setView] = useState<'month' | 'semester'>('month');
  const [batchId, setBatchId] = useState<string>();
  const batchesQuery = useBatches();
  const today = useFormatters().getDayKey(useServerNow(60_000));

  return (
    <>
      <Row canWrap>
        <View style={styles.viewControl}>
          <SegmentedControl choices={VIEW_CHOICES} value={view} onChange={setView} />
        </View>
        <FilterChip
          label="Batch"
          choices={createChoices(batchesQuery.data)}
          value={batchId}
          onChange={setBatchId}
        />
      </Row>
      {view === 'month' && <MonthView today={today} batchId={batchId} />}
      {view === 'semester' &&
        (batchesQuery.data ? (
          <SemesterView today={today} batches={batchesQuery.data} batchId={batchId} />
        ) : (
          <PlannerQueryState query={batchesQuery} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({ viewControl: { flexGrow: 1 } });
