import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useExams } from '../../../api/exams';
import type { Schemas } from '../../../api/types';
import {
  ChipBar,
  Header,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  type Choice,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { ExamCard } from '../components/ExamCard';

const STATUS_CHOICES: Choice<Schemas['ExamStatus'] | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'scheduled', label: 'Upcoming' },
  { value: 'draft', label: 'Drafts' },
  { value: 'closed', label: 'Completed' },
];

export function ExamListScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<Schemas['ExamStatus']>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const exams = useExams({ status, search });
  const createExam = () => navigation.navigate('ExamBuilder', {});

  return (
    <Screen
      header={
        <Header
          title="Exams"
          actions={<IconButton icon={Plus} label="New test" tone="accent" onPress={createExam} />}
        >
          <SearchField label="Search tests" value={searchText} onChange={setSearchText} />
          <ChipBar choices={STATUS_CHOICES} value={status} onChange={setStatus} />
        </Header>
      }
    >
      <PagedList
        query={exams}
        getKey={exam => exam.id}
        renderItem={exam => <ExamCard exam={exam} />}
        isFiltered={Boolean(status || search)}
        emptyState={{
          icon: ClipboardList,
          message: 'Pick questions from the bank, set a time and publish.',
          action: { label: 'Create a test', onPress: createExam },
        }}
      />
    </Screen>
  );
}
