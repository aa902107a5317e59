import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Schemas } from '../../api/types';
import type { BadgeProps } from '../../components';

export const BADGES_BY_STATUS: Record<Schemas['DoubtStatus'], BadgeProps> = {
  open: { label: 'Waiting', tone: 'neutral', icon: Clock },
  answered: { label: 'Answered', tone: 'success', icon: Check },
};

export const KEY_DISPUTE_BADGE: BadgeProps = {
  label: 'Key looks wrong',
  tone: 'warning',
  icon: TriangleAlert,
};
