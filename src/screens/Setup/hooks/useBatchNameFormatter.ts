import { useBatches } from '../../../api/institute';
import { formatCount } from '../../../utils/text';

export function useBatchNameFormatter() {
  const { data: batches = [] } = useBatches();

  /** "JEE A, JEE B". Batches of other teachers' classrooms are only counted. */
  return function formatBatchNames(batchIds: string[]): string {
    const names = batches.filter(batch => batchIds.includes(batch.id)).map(batch => batch.name);
    const unnamedCount = batchIds.length - names.length;
    if (names.length === 0) {
      return unnamedCount > 0 ? formatCount(unnamedCount, 'batch', 'batches') : 'No batch';
    }
    return names.join(', ') + (unnamedCount > 0 ? ` and ${unnamedCount} more` : '');
  };
}
