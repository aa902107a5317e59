import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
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

/** The groups of rows that each role has under More, above the account rows. */
export const MENU_GROUPS_BY_ROLE: Record<Schemas['Role'], MenuItem[][]> = {
  student: [],
  teacher: [],
  management: [[{ screen: 'Planner', title: 'Test planner', icon: CalendarDays, tone: 'info' }]],
};
