import { useNavigation } from '@react-navigation/native';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { Schemas } from '../../../api/types';
import { ListRow, RowGroup } from '../../../components';

export function ContentDoubtRow({ content }: { content: Schemas['ContentSummary'] }) {
  const navigation = useNavigation();
  const target = {
    targetId: content.id,
    attemptId: null,
    sourceTitle: content.title,
    questionText: null,
  };
  return (
    <RowGroup>
      <ListRow
        icon={MessageCircleQuestionMark}
        tone="review"
        title="Raise doubt"
        subtitle="Ask your teacher about this lecture"
        onPress={() => navigation.navigate('RaiseDoubt', target)}
      />
    </RowGroup>
  );
}
