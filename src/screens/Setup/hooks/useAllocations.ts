import { combineQueries } from '../../../api/combineQueries';
import { useBatches, useClassrooms } from '../../../api/institute';
import { useStaff } from '../../../api/members';
import type { Schemas } from '../../../api/types';

type Allocation = Schemas['ClassroomResponse'] & {
  /** Empty when the classroom has no active teacher. */
  teacherNames: string;
  batchNames: string;
  studentCount: number;
};

function joinNames(records: { name: string }[]): string {
  return records.map(({ name }) => name).join(', ');
}

/** Each classroom with its teachers and batches. */
export function useAllocations() {
  const { data, ...query } = combineQueries({
    classrooms: useClassrooms(),
    batches: useBatches(),
    staff: useStaff(),
  });
  const allocations = data?.classrooms.map((classroom): Allocation => {
    const batches = data.batches.filter(batch => batch.classroomId === classroom.id);
    return {
      ...classroom,
      teacherNames: joinNames(data.staff.filter(({ id }) => classroom.teacherIds.includes(id))),
      batchNames: joinNames(batches),
      studentCount: batches.reduce((total, batch) => total + batch.studentCount, 0),
    };
  });
  return { ...query, data: allocations };
}
