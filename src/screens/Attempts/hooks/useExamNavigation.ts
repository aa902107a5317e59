import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../api/types';

type AssignedExam = Schemas['AssignedExam'];

export function findUnfinishedAttempt(exam: AssignedExam) {
  return exam.attempts.find(attempt => attempt.submittedAt === null);
}

/** Returns a function that resumes the exam's unfinished attempt, or else shows its rules. */
export function useExamNavigation() {
  const navigation = useNavigation();
  return function openExam(exam: AssignedExam) {
    const attempt = findUnfinishedAttempt(exam);
    if (attempt) {
      navigation.navigate('ExamPlayer', { attemptId: attempt.id });
    } else {
      navigation.navigate('ExamStart', { examId: exam.id });
    }
  };
}
