import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ListRow, RowGroup, SectionHeader, type ListRowProps } from '../../../../components';
import { useLowAttendanceRows } from '../../../LiveClasses/hooks/useLowAttendanceRows';
import { useAttentionRows } from '../hooks/useAttentionRows';
import type { Overview } from '../hooks/useOverview';
import { useSetupSteps } from '../hooks/useSetupSteps';

export function AttentionSection({ overview }: { overview: Overview }) {
  // Each feature contributes its rows through a hook of its own.
  const rows: ListRowProps[] = [
    ...useAttentionRows(overview),
    ...useLowAttendanceRows(),
    ...useSetupSteps(overview).filter(step => !step.isDone),
  ];
  return (
    <>
      <SectionHeader title="Needs your attention" />
      <RowGroup>
        {rows.map(row => (
          <ListRow key={row.title} {...row} />
        ))}
        {rows.length === 0 && (
          <ListRow
            icon={CircleCheck}
            tone="success"
            title="All clear"
            subtitle="Nothing is waiting for you."
          />
        )}
      </RowGroup>
    </>
  );
}
