import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Pencil from 'lucide-react-native/icons/pencil';
import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';

type ExamStatus = Schemas['ExamStatus'];

export const STATUS_STYLES: Record<ExamStatus, { label: string; tone: Tone; icon: LucideIcon }> = {
  scheduled: { label: 'upcoming', tone: 'info', icon: CalendarClock },
  open: { label: 'open', tone: 'success', icon: CirclePlay },
  closed: { label: 'completed', tone: 'neutral', icon: CircleCheck },
  draft: { label: 'draft', tone: 'warning', icon: Pencil },
};

/** The statuses among `exams`, each with a label such as "4 upcoming". */
export function summarizeStatuses(exams: Pick<Schemas['ExamSummary'], 'status'>[]) {
  return (Object.keys(STATUS_STYLES) as ExamStatus[]).flatMap(status => {
    const count = exams.filter(exam => exam.status === status).length;
    const noun = status === 'draft' && count > 1 ? 'drafts' : STATUS_STYLES[status].label;
    return count > 0 ? [{ status, label: `${count} ${noun}` }] : [];
  });
}
