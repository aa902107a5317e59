import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useOverlappingExams } from '../../../api/planner';
import type { Schemas } from '../../../api/types';
import { Notice } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

type Schedule = Pick<Schemas['ExamResponse'], 'kind' | 'batchIds' | 'opensAt' | 'closesAt'>;

/** Warns when one of the batches has another exam in the window. `exam.id` is absent if new. */
export function OverlapNotice({ exam }: { exam: Schedule & { id?: string } }) {
  const { formatWindow } = useFormatters();
  const { data: overlaps } = useOverlappingExams({
    examId: exam.id,
    // A practice test can be taken at any time, so it competes with no exam.
    batchIds: exam.kind === 'practice' ? [] : exam.batchIds,
    opensAt: exam.opensAt,
    closesAt: exam.closesAt,
  });
  if (!overlaps?.totalCount) {
    return null;
  }

  const names = overlaps.items.map(
    other => `${other.title} (${formatWindow(other.opensAt, other.closesAt)})`,
  );
  const unnamedCount = overlaps.totalCount - names.length;
  const suffix = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
  return (
    <Notice
      icon={TriangleAlert}
      title="Tests overlap."
      message={`These students also have ${names.join(', ')}${suffix}.`}
    />
  );
}
