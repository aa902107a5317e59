import Pencil from 'lucide-react-native/icons/pencil';
import { useExam } from '../../../api/exams';
import { Header, IconButton, QueryView, Screen, ScrollBody } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { AnalysisRow } from '../../Analysis/components/AnalysisRow';
import { ExamActions } from './components/ExamActions';
import { ExamHero } from './components/ExamHero';
import { ExamSettings } from './components/ExamSettings';
import { PublishButton } from './components/PublishButton';
import { ReleaseNotice } from './components/ReleaseNotice';
import { ScheduleSection } from './components/ScheduleSection';

export function ExamDetailScreen({ navigation, route }: ScreenProps<'ExamDetail'>) {
  const examQuery = useExam(route.params.examId);
  const { data } = examQuery;

  return (
    <Screen
      header={
        <Header
          title="Test details"
          actions={
            data && (
              <IconButton
                icon={Pencil}
                label="Edit test"
                onPress={() => navigation.navigate('ExamBuilder', { exam: data })}
              />
            )
          }
        />
      }
      footer={data?.status === 'draft' && <PublishButton exam={data} />}
    >
      <ScrollBody onRefresh={examQuery.refetch}>
        <QueryView query={examQuery}>
          {exam => (
            <>
              <ExamHero exam={exam} />
              {exam.kind === 'exam' && exam.hasAttempts && <ReleaseNotice examId={exam.id} />}
              {exam.hasAttempts && <AnalysisRow examId={exam.id} />}
              <ScheduleSection exam={exam} />
              <ExamSettings exam={exam} />
              <ExamActions exam={exam} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
