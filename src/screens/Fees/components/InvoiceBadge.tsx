import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Schemas } from '../../../api/types';
import { Badge, type BadgeProps } from '../../../components';

const BADGES_BY_STATUS: Record<Schemas['InvoiceStatus'], BadgeProps> = {
  due: { label: 'Due' },
  pending: { label: 'Pending', tone: 'info', icon: Hourglass },
  paid: { label: 'Paid', tone: 'success', icon: Check },
  failed: { label: 'Failed', tone: 'danger', icon: CircleX },
  cancelled: { label: 'Cancelled' },
};

export function InvoiceBadge({ invoice }: { invoice: Schemas['InvoiceResponse'] }) {
  return invoice.status === 'due' && invoice.isOverdue ? (
    <Badge label="Overdue" tone="warning" icon={TriangleAlert} />
  ) : (
    <Badge {...BADGES_BY_STATUS[invoice.status]} />
  );
}
