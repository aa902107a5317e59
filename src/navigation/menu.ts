import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import Library from 'lucide-react-native/icons/library';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Schemas } from '../api/types';
import type { Tone } from '../theme';
import type { RootParamList } from './types';

type ScreenWithoutParams = {
  [Name in keyof RootParamList]: undefined extends RootParamList[Name] ? Name : never;
}[keyof RootParamList];

interface MenuItem {
  screen: ScreenWithoutParams;
  title: string;
  icon: LucideIcon;
  tone?: Tone;
}

const CONTENT_ITEM: MenuItem = {
  screen: 'ContentList',
  title: 'Content',
  icon: CirclePlay,
  tone: 'info',
};

const DOUBTS_ITEM: MenuItem = {
  screen: 'DoubtGroups',
  title: 'Doubts',
  icon: MessageCircleQuestionMark,
  tone: 'review',
};

/** The groups of rows that each role has under More, above the account rows. */
export const MENU_GROUPS_BY_ROLE: Record<Schemas['Role'], MenuItem[][]> = {
  student: [
    [
      { ...DOUBTS_ITEM, screen: 'StudentDoubts' },
      { screen: 'Fees', title: 'Fees', icon: Wallet, tone: 'warning' },
      { screen: 'Downloads', title: 'Downloads', icon: Download, tone: 'info' },
      { screen: 'Progress', title: 'Progress', icon: TrendingUp, tone: 'success' },
    ],
  ],
  teacher: [[CONTENT_ITEM, DOUBTS_ITEM]],
  management: [
    [
      { screen: 'Batches', title: 'Batches', icon: Layers, tone: 'info' },
      { screen: 'Classrooms', title: 'Classrooms', icon: DoorOpen, tone: 'review' },
      { screen: 'Subjects', title: 'Subjects', icon: BookOpen, tone: 'success' },
      { screen: 'InstituteSettings', title: 'Institute settings', icon: Settings, tone: 'warning' },
    ],
    [
      { screen: 'Planner', title: 'Test planner', icon: CalendarDays, tone: 'info' },
      { screen: 'Exams', title: 'Exams', icon: ClipboardList, tone: 'info' },
      { screen: 'QuestionBank', title: 'Questions', icon: Library, tone: 'review' },
      CONTENT_ITEM,
      DOUBTS_ITEM,
      { screen: 'LiveClasses', title: 'Classes', icon: Radio, tone: 'danger' },
    ],
  ],
};
