import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useReportRows } from '../../../../api/reports';
import { Badge, ListRow, SectionHeader } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { formatMarks, formatPercent, joinDetails } from '../../../../utils/text';
import { PagedRowGroup, SECTION_PAGE_SIZE } from './PagedRowGroup';

export function StudentResults({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const { formatDayKey } = useFormatters();
  const results = useReportRows('results', {
    memberId,
    columns: ['exam', 'takenOn', 'score', 'maxScore', 'rank'],
    sort: 'takenOn',
    descending: true,
    limit: SECTION_PAGE_SIZE,
  });
  return (
    <>
      <SectionHeader title="Results" />
      <PagedRowGroup
        query={results}
        renderRow={({ id, cells: { exam, takenOn, score, maxScore, rank } }) => (
          <ListRow
            key={id}
            title={exam ?? ''}
            subtitle={joinDetails(
              takenOn && formatDayKey(takenOn),
              `${formatMarks(Number(score))} of ${Number(maxScore)}`,
              `Rank ${rank}`,
            )}
            trailing={<Badge label={formatPercent(Number(score) / Number(maxScore))} tone="info" />}
            onPress={() => navigation.navigate('Result', { attemptId: id })}
          />
        )}
        emptyRow={
          <ListRow
            icon={ClipboardList}
            title="Nothing yet"
            subtitle="Results appear after their first test."
          />
        }
      />
    </>
  );
}
