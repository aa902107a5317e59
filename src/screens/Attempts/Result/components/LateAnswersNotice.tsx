import { Notice } from '../../../../components';
import { useMemberServices } from '../../../../context/MemberContext';
import { listAnswers } from '../../../../modules/answerQueue/progress';
import { formatCount } from '../../../../utils/text';

export function LateAnswersNotice({ attemptId }: { attemptId: string }) {
  const session = useMemberServices().answerQueue.findSession(attemptId);
  const lateCount = session ? listAnswers(session.progress, 'rejected').length : 0;
  if (lateCount === 0) {
    return null;
  }
  return (
    <Notice
      title={`${formatCount(lateCount, 'answer')} arrived too late to count.`}
      message="This phone keeps late answers and sends them again if your teacher readmits you."
    />
  );
}
