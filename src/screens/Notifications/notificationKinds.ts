import type { QueryKey } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { ASSIGNED_EXAMS_KEY, RESULTS_KEY } from '../../api/attempts';
import { DOUBTS_KEY } from '../../api/doubts';
import { INVOICES_KEY } from '../../api/invoices';
import { LIVE_CLASSES_KEY } from '../../api/liveClasses';
import type { Schemas } from '../../api/types';
import type { RootParamList } from '../../navigation/types';
import type { Tone } from '../../theme';

type ScreenRoute = {
  [Name in keyof RootParamList]: { name: Name; params: RootParamList[Name] };
}[keyof RootParamList];

interface KindDefinition {
  icon: LucideIcon;
  tone: Tone;
  /** The screen that a tap opens. Without it, a tap opens the inbox. */
  getRoute?(targetId: string): ScreenRoute;
  /** The queries that a new notification makes stale. */
  queryKeys: QueryKey[];
}

const RESULT_TARGET: Pick<KindDefinition, 'getRoute' | 'queryKeys'> = {
  getRoute: examId => ({ name: 'LatestResult', params: { examId } }),
  queryKeys: [ASSIGNED_EXAMS_KEY, RESULTS_KEY],
};

const DEFINITIONS_BY_KIND: Record<string, KindDefinition> = {
  exam_alert: {
    icon: CalendarClock,
    tone: 'info',
    getRoute: examId => ({ name: 'ExamStart', params: { examId } }),
    queryKeys: [ASSIGNED_EXAMS_KEY],
  },
  result_released: { icon: Trophy, tone: 'accent', ...RESULT_TARGET },
  result_changed: { icon: Scale, tone: 'warning', ...RESULT_TARGET },
  doubt_answered: {
    icon: MessageCircle,
    tone: 'review',
    getRoute: targetId => ({ name: 'DoubtThread', params: { targetId } }),
    queryKeys: [DOUBTS_KEY],
  },
  payment_confirmed: {
    icon: Wallet,
    tone: 'success',
    getRoute: invoiceId => ({ name: 'InvoiceDetail', params: { invoiceId } }),
    queryKeys: [INVOICES_KEY],
  },
  class_starting: {
    icon: Radio,
    tone: 'danger',
    getRoute: liveClassId => ({ name: 'LiveClassRoom', params: { liveClassId } }),
    queryKeys: [LIVE_CLASSES_KEY],
  },
} satisfies Record<Schemas['NotificationKind'], KindDefinition>;

/** `kind` may come from a server that is newer than this app. */
export function getKindDefinition(kind: string): KindDefinition {
  return DEFINITIONS_BY_KIND[kind] ?? { icon: Bell, tone: 'neutral', queryKeys: [] };
}
