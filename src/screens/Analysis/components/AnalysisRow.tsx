import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ListRow, RowGroup } from '../../../components';

export function AnalysisRow({ examId }: { examId: string }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={ChartColumn}
        tone="accent"
        title="Results and analysis"
        subtitle="Ranks, hard questions and regrading"
        onPress={() => navigation.navigate('ExamAnalysis', { examId })}
      />
    </RowGroup>
  );
}
