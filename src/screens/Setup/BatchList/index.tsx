import Layers from 'lucide-react-native/icons/layers';
import { useBatches, useClassrooms } from '../../../api/institute';
import { formatCount, joinDetails } from '../../../utils/text';
import { RecordListScreen } from '../components/RecordListScreen';
import { BatchSheet } from './BatchSheet';

export function BatchListScreen() {
  const batches = useBatches();
  const { data: classrooms = [] } = useClassrooms();
  return (
    <RecordListScreen
      title="Batches"
      noun="batch"
      icon={Layers}
      emptyMessage="A batch is a group of students who share tests, lectures and fees."
      query={batches}
      describeRecord={batch => ({
        tone: 'info',
        subtitle: joinDetails(
          formatCount(batch.studentCount, 'student'),
          classrooms.find(({ id }) => id === batch.classroomId)?.name,
          batch.term,
        ),
      })}
      renderSheet={(batch, onClose) => <BatchSheet batch={batch} onClose={onClose} />}
    />
  );
}
