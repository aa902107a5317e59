import { useWatch } from 'react-hook-form';
import { OverlapNotice } from '../../components/OverlapNotice';
import type { ExamFormControl } from '../examForm';

export function FormOverlapNotice({
  control,
  examId,
}: {
  control: ExamFormControl;
  examId?: string;
}) {
  const [kind, batchIds, opensAt, closesAt] = useWatch({
    control,
    name: ['kind', 'batchIds', 'opensAt', 'closesAt'],
  });
  return <OverlapNotice exam={{ id: examId, kind, batchIds, opensAt, closesAt }} />;
}
