import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ListRowProps } from '../../../../components';
import { useSession } from '../../../../context/MemberContext';
import type { Overview } from './useOverview';

interface SetupStep extends ListRowProps {
  isDone: boolean;
  onPress(): void;
}

export function useSetupSteps({
  counts,
  fees,
  subjects,
  batches,
  allocations,
}: Overview): SetupStep[] {
  const navigation = useNavigation();
  const { upiId, bankDetails } = useSession().institute;
  return [
    {
      title: 'Add subjects',
      subtitle: 'What you teach',
      icon: BookOpen,
      isDone: subjects.length > 0,
      onPress: () => navigation.navigate('Subjects'),
    },
    {
      title: 'Add a teacher',
      subtitle: 'They sign in with their email or phone',
      icon: UserPlus,
      isDone: counts.teacherCount > 0 || allocations.some(({ teacherNames }) => teacherNames),
      onPress: () => navigation.navigate('MemberEditor', { role: 'teacher' }),
    },
    {
      title: 'Create a classroom',
      subtitle: 'And allocate its teachers',
      icon: DoorOpen,
      isDone: allocations.length > 0,
      onPress: () => navigation.navigate('Classrooms'),
    },
    {
      title: 'Create a batch',
      subtitle: 'Students who study together',
      icon: Layers,
      isDone: batches.length > 0,
      onPress: () => navigation.navigate('Batches'),
    },
    {
      title: 'Import your students',
      subtitle: 'From an Excel or CSV list',
      icon: Upload,
      isDone: counts.studentCount > 0,
      onPress: () => navigation.navigate('StudentImport'),
    },
    {
      title: 'Add payment details',
      subtitle: 'Your UPI ID or bank account',
      icon: Landmark,
      isDone: Boolean(upiId || bankDetails),
      onPress: () => navigation.navigate('InstituteSettings'),
    },
    {
      title: 'Send the first invoices',
      subtitle: 'A whole batch at once',
      icon: Wallet,
      isDone: Number(fees.invoicedAmount) > 0,
      onPress: () => navigation.navigate('NewInvoice', {}),
    },
  ];
}
