import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useAssignedExams } from '../../../api/attempts';
import type { Schemas } from '../../../api/types';
import { Header, PagedList, Screen, SegmentedControl } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { AssignedExamCard } from './components/AssignedExamCard';

type Tab = Schemas['AssignmentTab'];

const EMPTY_MESSAGES: Record<Tab, string> = {
  upcoming: 'Tests that your teachers schedule will appear here.',
  available: 'No test is open right now. Look under Upcoming for the next one.',
  completed: 'Your results will appear here after your first test.',
};

export function StudentExamsScreen() {
  const [tab, setTab] = useState<Tab>('available');
  const exams = useAssignedExams(tab);
  const availableCount = useAssignedExams('available').data?.totalCount ?? 0;

  return (
    <Screen
      header={
        <Header title="Tests">
          <SegmentedControl<Tab>
            value={tab}
            onChange={setTab}
            choices={[
              { value: 'upcoming', label: 'Upcoming' },
              {
                value: 'available',
                label: joinDetails('Available', availableCount > 0 && `${availableCount}`),
              },
              { value: 'completed', label: 'Completed' },
            ]}
          />
        </Header>
      }
    >
      <PagedList
        key={tab}
        query={exams}
        getKey={exam => exam.id}
        renderItem={exam => <AssignedExamCard exam={exam} tab={tab} />}
        emptyState={{ icon: ClipboardList, message: EMPTY_MESSAGES[tab] }}
      />
    </Screen>
  );
}
