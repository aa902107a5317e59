import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { Schemas } from '../../../api/types';
import { Badge, ListRow, RowGroup, TextButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { capitalizeFirst, joinDetails } from '../../../utils/text';
import { useBatchNameFormatter } from '../../Setup/hooks/useBatchNameFormatter';
import { STATUS_STYLES } from '../statusStyles';

const PAGE_SIZE = 10;

function PlannedExamRow({ exam }: { exam: Schemas['PlannedExam'] }) {
  const navigation = useNavigation();
  const { label, icon, tone } = STATUS_STYLES[exam.status];
  const formatBatchNames = useBatchNameFormatter();
  const lines = [
    useFormatters().formatWindow(exam.opensAt, exam.closesAt),
    joinDetails(label, exam.kind === 'practice' && 'Practice', formatBatchNames(exam.batchIds)),
  ];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={exam.title}
      subtitle={lines.map(capitalizeFirst).join('\n')}
      trailing={
        exam.hasOverlap ? <Badge label="Overlaps" tone="warning" icon={TriangleAlert} /> : undefined
      }
      onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}
    />
  );
}

export function PlannedExamRows({ exams }: { exams: Schemas['PlannedExam'][] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextCount = Math.min(PAGE_SIZE, exams.length - visibleCount);
  return (
    <RowGroup>
      {exams.slice(0, visibleCount).map(exam => (
        <PlannedExamRow key={exam.id} exam={exam} />
      ))}
      {nextCount > 0 && (
        <TextButton
          label={`Show ${nextCount} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
