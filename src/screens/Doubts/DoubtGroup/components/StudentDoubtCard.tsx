import type { Schemas } from '../../../../api/types';
import { AppText, Badge, Row } from '../../../../components';
import { formatValues } from '../../../Analysis/analysisText';
import { MessageCard } from '../../components/MessageCard';
import { KEY_DISPUTE_BADGE } from '../../doubtBadges';

interface Props {
  doubt: Schemas['DoubtResponse'];
  /** The copy that the student answered. A doubt on a lecture has none. */
  question: Schemas['StaffQuestion'] | undefined;
}

function describeAnswer(question: Schemas['StaffQuestion'], values: string[]): string {
  if (values.length === 0) {
    return 'Left blank';
  }
  return `${question.type === 'numeric' ? 'Entered' : 'Picked'} ${formatValues(question, values)}`;
}

export function StudentDoubtCard({ doubt, question }: Props) {
  return (
    <MessageCard authorName={doubt.studentName} sentAt={doubt.createdAt}>
      <AppText>{doubt.text}</AppText>
      {question && (
        <Row canWrap>
          <Badge label={describeAnswer(question, doubt.values)} />
          {doubt.disputesKey && <Badge {...KEY_DISPUTE_BADGE} />}
        </Row>
      )}
    </MessageCard>
  );
}
