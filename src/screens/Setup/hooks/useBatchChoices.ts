import { useBatches } from '../../../api/institute';
import type { Choice } from '../../../components';
import { formatCount } from '../../../utils/text';

export const NO_BATCHES_MESSAGE = 'No batches yet. Create one under More, then Batches.';

export function useBatchChoices(): Choice<string>[] {
  const { data: batches = [] } = useBatches();
  return batches.map(batch => ({
    value: batch.id,
    label: batch.name,
    description: formatCount(batch.studentCount, 'student'),
  }));
}
