import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMemberServices } from '../context/MemberContext';

/** Returns to the exam that was open when the app was killed or the session ended. */
export function useAttemptRecovery(): void {
  const navigation = useNavigation();
  const { answerQueue } = useMemberServices();
  useEffect(() => {
    const session = answerQueue.listUnfinishedSessions().find(({ phase }) => phase !== 'locked');
    if (session) {
      navigation.navigate('ExamPlayer', { attemptId: session.id });
    }
  }, [answerQueue, navigation]);
}
