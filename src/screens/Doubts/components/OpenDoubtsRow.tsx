import { useNavigation } from '@react-navigation/native';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useDoubtSummary } from '../../../api/doubts';
import { ListRow, RowGroup, type ListRowProps } from '../../../components';
import { formatCount } from '../../../utils/text';

export function OpenDoubtsRow() {
  const navigation = useNavigation();
  const { data: summary, isError } = useDoubtSummary();

  function describeDoubts(): Pick<ListRowProps, 'title' | 'subtitle'> {
    if (!summary) {
      return { title: 'Doubts', subtitle: isError ? 'Couldn’t load' : 'Checking…' };
    }
    const { openCount, openQuestionCount, openContentCount } = summary;
    if (openCount === 0) {
      return { title: 'No open doubts', subtitle: 'Students ask from results and lectures' };
    }
    const targets = [
      openQuestionCount > 0 && formatCount(openQuestionCount, 'question'),
      openContentCount > 0 && formatCount(openContentCount, 'lecture'),
    ];
    return {
      title: formatCount(openCount, 'open doubt'),
      subtitle: `On ${targets.filter(Boolean).join(' and ')}`,
    };
  }

  return (
    <RowGroup>
      <ListRow
        icon={MessageCircleQuestionMark}
        tone="review"
        {...describeDoubts()}
        onPress={() => navigation.navigate('DoubtGroups')}
      />
    </RowGroup>
  );
}
