import Scale from 'lucide-react-native/icons/scale';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Users from 'lucide-react-native/icons/users';
import type { Schemas } from '../../../../api/types';
import { ListRow, RowGroup } from '../../../../components';
import { formatSignedMarks, joinDetails } from '../../../../utils/text';
import { useBatchNameFormatter } from '../../../Setup/hooks/useBatchNameFormatter';

export function ExamSettings({ exam }: { exam: Schemas['ExamResponse'] }) {
  const formatBatchNames = useBatchNameFormatter();
  const shuffling = joinDetails(
    exam.shuffleQuestions && 'Questions shuffled',
    exam.shuffleOptions && 'Options shuffled',
  );
  const marking = joinDetails(
    exam.marksOverride !== null && `${formatSignedMarks(exam.marksOverride)} if correct`,
    exam.negativeOverride !== null && `${formatSignedMarks(-exam.negativeOverride)} if wrong`,
    exam.partialOverride !== null && `Partial marks ${exam.partialOverride ? 'on' : 'off'}`,
  );
  return (
    <RowGroup>
      <ListRow icon={Users} title="Batches" subtitle={formatBatchNames(exam.batchIds)} />
      <ListRow icon={Shuffle} title="Order" subtitle={shuffling || 'The same for everyone'} />
      <ListRow icon={Scale} title="Marking" subtitle={marking || 'Each question’s own marks'} />
    </RowGroup>
  );
}
