import { useNavigation } from '@react-navigation/native';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useDoubtSummary } from '../../../api/doubts';
import { HomeTile, type HomeTileProps } from '../../../components';
import { formatCount } from '../../../utils/text';

export function DoubtsTile() {
  const navigation = useNavigation();
  const { data: summary, isError } = useDoubtSummary();

  function describeDoubts(): Pick<HomeTileProps, 'title' | 'caption'> {
    if (!summary) {
      return { title: 'Doubts', caption: isError ? 'Couldn’t load' : 'Checking…' };
    }
    const { answeredCount, openCount } = summary;
    if (answeredCount > 0) {
      return { title: formatCount(answeredCount, 'answer'), caption: 'Your doubts' };
    }
    return { title: openCount > 0 ? `${openCount} waiting` : 'None yet', caption: 'Your doubts' };
  }

  return (
    <HomeTile
      icon={MessageCircleQuestionMark}
      tone="review"
      {...describeDoubts()}
      onPress={() => navigation.navigate('StudentDoubts')}
    />
  );
}
