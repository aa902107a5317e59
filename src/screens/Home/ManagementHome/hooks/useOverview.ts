import { combineQueries } from '../../../../api/combineQueries';
import { useBatches, useSubjects } from '../../../../api/institute';
import { useFeeSummary } from '../../../../api/invoices';
import { useMemberCounts } from '../../../../api/members';
import { useAllocations } from '../../../Setup/hooks/useAllocations';

export function useOverview() {
  return combineQueries({
    counts: useMemberCounts(),
    fees: useFeeSummary(),
    subjects: useSubjects(),
    batches: useBatches(),
    allocations: useAllocations(),
  });
}

export type Overview = NonNullable<ReturnType<typeof useOverview>['data']>;
