import Bed from 'lucide-react-native/icons/bed';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ListRowProps } from '../../../components';

export const OFFICE_SERVICES: ListRowProps[] = [
  { title: 'Admissions', subtitle: 'Applications and transfers', icon: UserPlus, tone: 'info' },
  { title: 'Hostel', subtitle: 'Rooms, meals and leave', icon: Bed, tone: 'review' },
  {
    title: 'University exams',
    subtitle: 'Registration and hall tickets',
    icon: GraduationCap,
    tone: 'success',
  },
  { title: 'Outcome-based education', subtitle: 'Course outcomes', icon: Target, tone: 'warning' },
  { title: 'HR', subtitle: 'Staff records and leave', icon: Users, tone: 'info' },
  { title: 'Finance', subtitle: 'Scholarships and refunds', icon: Landmark, tone: 'review' },
  { title: 'Library', subtitle: 'Loans and renewals', icon: BookOpen, tone: 'success' },
  { title: 'Placement', subtitle: 'Internships and jobs', icon: Briefcase, tone: 'warning' },
  { title: 'Administration', subtitle: 'Certificates and ID cards', icon: Building, tone: 'info' },
];
