import { useNavigationState, type NavigationState } from '@react-navigation/native';

export function isExamPlayerOpen(state?: NavigationState): boolean {
  return state?.routes.some(route => route.name === 'ExamPlayer') ?? false;
}

/** Call it from a screen of the root stack, not from inside a tab. */
export function useIsTakingExam(): boolean {
  return useNavigationState(isExamPlayerOpen);
}
