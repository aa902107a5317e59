import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Schemas } from '../../api/types';
import type { BadgeProps } from '../../components';

export type MonitorRow = Schemas['MonitorRow'];

export const EVENT_LABELS: Record<Schemas['ProctorEventType'], string> = {
  selfie: 'Started with a selfie',
  app_background: 'Left the app',
  face_missing: 'Face not in view',
  multiple_faces: 'Several faces seen',
  rooted_device: 'Rooted phone',
  offline: 'Went offline',
};

// Losing the connection is not misconduct, so `offline` appears only in the timeline.
const FLAG_TYPES = ['app_background', 'multiple_faces', 'face_missing', 'rooted_device'] as const;

const STATUS_BADGES: Record<MonitorRow['status'], BadgeProps> = {
  not_started: { label: 'Not started' },
  in_progress: { label: 'Writing', tone: 'success' },
  locked: { label: 'Locked', tone: 'danger', icon: Lock },
  submitted: { label: 'Submitted', tone: 'info' },
  graded: { label: 'Submitted', tone: 'info' },
};

export function listFlagBadges(row: MonitorRow): BadgeProps[] {
  const labels = FLAG_TYPES.filter(type => row.flags[type]).map(type =>
    row.flags[type] === 1 || type === 'rooted_device'
      ? EVENT_LABELS[type]
      : `${EVENT_LABELS[type]} ${row.flags[type]} times`,
  );
  if (row.identity === 'flagged') {
    labels.unshift('Identity flagged');
  }
  return labels.map(label => ({ label, tone: 'warning', icon: TriangleAlert }));
}

/** The monitor's filters, in the order in which their students need attention. */
export const ROW_FILTERS = {
  Locked: row => row.status === 'locked',
  Flagged: row => listFlagBadges(row).length > 0,
  Offline: row => row.status === 'in_progress' && !row.isOnline,
  Writing: row => row.status === 'in_progress',
  'Not started': row => row.status === 'not_started',
  Submitted: row => row.score !== null,
} satisfies Record<string, (row: MonitorRow) => boolean>;

export type RowFilterName = keyof typeof ROW_FILTERS;

export function getStatusBadge(row: MonitorRow): BadgeProps {
  return ROW_FILTERS.Offline(row) ? { label: 'Offline', icon: WifiOff } : STATUS_BADGES[row.status];
}

/** Rows that match the same first filter keep their order, which is by name. */
export function sortByAttention(rows: MonitorRow[]): MonitorRow[] {
  return [...new Set(Object.values(ROW_FILTERS).flatMap(matches => rows.filter(matches)))];
}
