import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import { RESULTS_KEY } from './attempts';

// Invalidating the results also invalidates the progress.
const PROGRESS_KEY = [...RESULTS_KEY, 'progress'];

export function useScoreTrend() {
  const api = useApi();
  return useQuery({
    queryKey: [...PROGRESS_KEY, 'scores'],
    queryFn: () => api.get('/progress/scores'),
    subscribed: useIsFocused(),
  });
}

export function useAccuracyBreakdown() {
  const api = useApi();
  return useQuery({
    queryKey: [...PROGRESS_KEY, 'accuracy'],
    queryFn: () => api.get('/progress/accuracy'),
  });
}
