import { useBatches } from '../../../api/institute';
import { formatCount } from '../../../utils/text';

/** "JEE A, JEE B". Batches of other teachers' classrooms are only counted. */
export function useBatchNames(batchIds: string[]): string {
  const { data: batches = [] } = useBatches();
  const names = batches.filter(batch => batchIds.includes(batch.id)).map(batch => batch.name);
  const unnamedCount = batchIds.length - names.length;
  if (names.length === 0) {
    return formatCount(unnamedCount, 'batch', 'batches');
  }
  return names.join(', ') + (unnamedCount > 0 ? ` and ${unnamedCount} more` : '');
}
