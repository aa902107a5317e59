import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useOverlappingClasses } from '../../../api/liveClasses';
import type { Schemas } from '../../../api/types';
import { Notice } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

export function ClassOverlapNotice({ schedule }: { schedule: Schemas['LiveClassOverlapQuery'] }) {
  const { formatWindow } = useFormatters();
  const { data: overlaps } = useOverlappingClasses(schedule);
  const firstOverlap = overlaps?.items[0];
  if (!firstOverlap) {
    return null;
  }
  const times = formatWindow(firstOverlap.startsAt, firstOverlap.endsAt);
  const suffix = overlaps.totalCount > 1 ? ` and ${overlaps.totalCount - 1} more` : '';
  return (
    <Notice
      icon={TriangleAlert}
      title="Classes overlap."
      message={`This classroom or teacher also has ${firstOverlap.title} (${times})${suffix}.`}
    />
  );
}
