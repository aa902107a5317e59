import type { LucideIcon } from 'lucide-react-native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Download from 'lucide-react-native/icons/download';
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

/** The groups of rows that each role has under More, above the account rows. */
export const MENU_GROUPS_BY_ROLE: Record<Schemas['Role'], MenuItem[][]> = {
  student: [[{ screen: 'Downloads', title: 'Downloads', icon: Download, tone: 'info' }]],
  teacher: [[CONTENT_ITEM]],
  management: [[CONTENT_ITEM]],
};
