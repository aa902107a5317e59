import { useCachedSubjects } from '../api/institute';
import { getSeriesColor, type ColorName } from '../theme';

/** Returns a function that gives a subject the same colour on every screen. */
export function useSubjectColor() {
  const { data: subjects = [] } = useCachedSubjects();
  return function getSubjectColor(subjectName: string): ColorName {
    return getSeriesColor(subjects.findIndex(subject => subject.name === subjectName));
  };
}
