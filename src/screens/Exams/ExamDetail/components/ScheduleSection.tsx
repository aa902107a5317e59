import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useFetchDuplicateValues } from '../../../../api/planner';
import type { Schemas } from '../../../../api/types';
import { Button, Row } from '../../../../components';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useAction } from '../../../../hooks/useAction';
import { formatCount } from '../../../../utils/text';
import { OverlapNotice } from '../../components/OverlapNotice';
import { AlertSummaryCard } from './AlertSummaryCard';
import { RescheduleSheet } from './RescheduleSheet';

/** An exam's overlap warning, its Reschedule and Duplicate actions, and its alert counts. */
export function ScheduleSection({ exam }: { exam: Schemas['ExamResponse'] }) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const duplicateMutation = useFetchDuplicateValues();
  const runAction = useAction();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const isWindowFixed = exam.hasAttempts && exam.releasedAt !== null;

  async function duplicateExam() {
    const values = await duplicateMutation.mutateAsync(exam.id);
    navigation.navigate('ExamBuilder', { initialValues: { ...exam, ...values } });
    const deletedCount = exam.questionIds.length - values.questionIds.length;
    if (deletedCount > 0) {
      showToast(`Copied without ${formatCount(deletedCount, 'question')} no longer in the bank`);
    }
  }

  return (
    <>
      {exam.status !== 'closed' && <OverlapNotice exam={exam} />}
      <Row gap="md">
        {!isWindowFixed && (
          <Button
            label="Reschedule"
            icon={CalendarClock}
            variant="outline"
            isFlexible
            onPress={() => setIsRescheduling(true)}
          />
        )}
        <Button
          label="Duplicate"
          icon={Copy}
          variant="outline"
          isFlexible
          isBusy={duplicateMutation.isPending}
          onPress={() => runAction(duplicateExam)}
        />
      </Row>
      {exam.status !== 'draft' && <AlertSummaryCard examId={exam.id} />}
      {isRescheduling && <RescheduleSheet exam={exam} onClose={() => setIsRescheduling(false)} />}
    </>
  );
}
