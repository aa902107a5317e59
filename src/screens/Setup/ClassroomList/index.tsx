import DoorOpen from 'lucide-react-native/icons/door-open';
import { Badge } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { ClassroomSheet } from '../components/ClassroomSheet';
import { RecordListScreen } from '../components/RecordListScreen';
import { useAllocations } from '../hooks/useAllocations';

export function ClassroomListScreen() {
  const allocations = useAllocations();
  return (
    <RecordListScreen
      title="Classrooms"
      noun="classroom"
      icon={DoorOpen}
      emptyMessage="A classroom links teachers to the batches they teach."
      query={allocations}
      describeRecord={({ teacherNames, batchNames }) => ({
        tone: 'review',
        subtitle: joinDetails(teacherNames, batchNames || 'No batches'),
        trailing: teacherNames ? undefined : <Badge label="No teacher" tone="warning" />,
      })}
      renderSheet={(classroom, onClose) => (
        <ClassroomSheet classroom={classroom} onClose={onClose} />
      )}
    />
  );
}
