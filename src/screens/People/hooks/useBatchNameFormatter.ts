import { useBatches } from '../../../api/institute';

/** Returns a function that names a student's batches, or says that there are none. */
export function useBatchNameFormatter() {
  const { data: batches = [] } = useBatches();
  return (batchIds: string[]) =>
    batchIds.length === 0
      ? 'No batch'
      : batches
          .filter(({ id }) => batchIds.includes(id))
          .map(({ name }) => name)
          .join(', ');
}
