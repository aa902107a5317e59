import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trophy from 'lucide-react-native/icons/trophy';
import { useExportAnalysis } from '../../../../api/analysis';
import type { Schemas } from '../../../../api/types';
import { Button, ListRow, RowGroup, Sheet } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useShareCsv } from '../../../../hooks/useShareCsv';

const EXPORTS = [
  { table: 'ranks', title: 'Rank list', subtitle: 'Marks, ranks and who was absent', icon: Trophy },
  {
    table: 'analysis',
    title: 'Questions',
    subtitle: 'Difficulty and options picked',
    icon: ChartColumn,
  },
] as const;

interface Props {
  exam: Schemas['ExamSummary'];
  batchId: string | undefined;
  onClose(): void;
}

export function ExportSheet({ exam, batchId, onClose }: Props) {
  const exportMutation = useExportAnalysis(exam.id, batchId);
  const shareCsv = useShareCsv();
  const runAction = useAction();
  return (
    <Sheet title="Export as CSV" onClose={onClose}>
      <RowGroup>
        {EXPORTS.map(({ table, ...row }) => (
          <ListRow
            key={table}
            {...row}
            trailing={
              <Button
                label="Export"
                accessibilityLabel={`Export: ${row.title}`}
                variant="soft"
                isSmall
                isBusy={exportMutation.isPending && exportMutation.variables === table}
                onPress={() =>
                  runAction(async () =>
                    shareCsv(
                      `${exam.title} - ${row.title}.csv`,
                      await exportMutation.mutateAsync(table),
                    ),
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
