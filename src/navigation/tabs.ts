import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Schemas } from '../api/types';
import type { TabParamList } from './types';

export interface TabDefinition {
  screen: keyof TabParamList;
  label: string;
  icon: LucideIcon;
}

const MORE_TAB: TabDefinition = { screen: 'More', label: 'More', icon: LayoutGrid };

export const TABS_BY_ROLE: Record<Schemas['Role'], TabDefinition[]> = {
  student: [
    { screen: 'StudentHome', label: 'Home', icon: House },
    { screen: 'StudentExams', label: 'Tests', icon: ClipboardList },
    { screen: 'StudentContent', label: 'Lectures', icon: CirclePlay },
    { screen: 'LiveClasses', label: 'Live', icon: Radio },
    MORE_TAB,
  ],
  teacher: [
    { screen: 'TeacherHome', label: 'Home', icon: House },
    { screen: 'Exams', label: 'Exams', icon: ClipboardList },
    { screen: 'QuestionBank', label: 'Questions', icon: Library },
    { screen: 'LiveClasses', label: 'Classes', icon: Radio },
    MORE_TAB,
  ],
  management: [
    { screen: 'ManagementHome', label: 'Home', icon: House },
    { screen: 'People', label: 'People', icon: Users },
    { screen: 'Fees', label: 'Fees', icon: Wallet },
    { screen: 'Reports', label: 'Reports', icon: ChartColumn },
    MORE_TAB,
  ],
};
