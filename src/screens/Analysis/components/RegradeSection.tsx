import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import { useRegrades } from '../../../api/analysis';
import { ListRow, RowGroup } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootParamList } from '../../../navigation/types';
import { formatCount, joinDetails } from '../../../utils/text';
import { describeRegrade } from '../analysisText';

/** The row that opens a regrade, above the question's earlier regrades. */
export function RegradeSection({ examId, examTitle, question }: RootParamList['Regrade']) {
  const navigation = useNavigation();
  const { data: regrades } = useRegrades(examId, question.id);
  const { formatDateTime } = useFormatters();
  return (
    <RowGroup>
      <ListRow
        icon={Scale}
        tone="warning"
        title="Regrade this question"
        subtitle="Correct the key, give full marks or drop it"
        onPress={() => navigation.navigate('Regrade', { examId, examTitle, question })}
      />
      {regrades?.map(regrade => (
        <ListRow
          key={regrade.id}
          icon={Clock}
          title={describeRegrade(question, regrade)}
          subtitle={joinDetails(
            regrade.authorName,
            formatDateTime(regrade.createdAt),
            `${formatCount(regrade.changedScoreCount, 'score')} changed`,
          )}
        />
      ))}
    </RowGroup>
  );
}
