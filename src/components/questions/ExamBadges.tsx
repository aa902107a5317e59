import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Schemas } from '../../api/types';
import { Badge, type BadgeProps } from '../atoms/Badge';
import { Row } from '../atoms/Layout';

const EXAM_STATUS_BADGES: Record<Schemas['ExamStatus'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'warning' },
  scheduled: { label: 'Upcoming', tone: 'info' },
  open: { label: 'Open now', tone: 'success' },
  closed: { label: 'Completed', tone: 'neutral' },
};

interface Props {
  exam: Pick<Schemas['ExamSummary'], 'status' | 'kind' | 'proctored'>;
  /** Replaces the badge of the exam's status. */
  statusBadge?: BadgeProps;
  isOnDark?: boolean;
}

export function ExamBadges({
  exam,
  statusBadge = EXAM_STATUS_BADGES[exam.status],
  isOnDark,
}: Props) {
  return (
    <Row canWrap>
      <Badge {...statusBadge} />
      {exam.kind === 'practice' && <Badge label="Practice" tone={isOnDark ? 'onDark' : 'info'} />}
      {exam.proctored && (
        <Badge label="Proctored" icon={ShieldCheck} tone={isOnDark ? 'onDark' : 'neutral'} />
      )}
    </Row>
  );
}
