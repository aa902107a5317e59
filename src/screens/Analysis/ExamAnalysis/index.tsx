import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useExamAnalysis } from '../../../api/analysis';
import {
  ChipBar,
  createChoices,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { ExportSheet } from './components/ExportSheet';
import { Overview } from './components/Overview';
import { QuestionList } from './components/QuestionList';
import { RankList } from './components/RankList';

const TAB_CHOICES = [
  { value: 'overview', label: 'Overview' },
  { value: 'questions', label: 'Questions' },
  { value: 'ranks', label: 'Ranks' },
] as const;

export function ExamAnalysisScreen({ navigation, route }: ScreenProps<'ExamAnalysis'>) {
  const { examId } = route.params;
  const [tab, setTab] = useState<(typeof TAB_CHOICES)[number]['value']>('overview');
  const [batchId, setBatchId] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { data: overall } = useExamAnalysis(examId, undefined);
  const query = useExamAnalysis(examId, batchId);
  const analysis = query.data?.attendance.submittedCount ? query.data : undefined;
  const openQuestion = (questionId: string) =>
    navigation.navigate('QuestionAnalysis', { examId, batchId, questionId });

  function renderBody() {
    if (analysis && tab === 'questions') {
      return (
        <QuestionList items={analysis.questions} onOpen={openQuestion} onRefresh={query.refetch} />
      );
    }
    if (analysis && tab === 'ranks') {
      return <RankList examId={examId} batchId={batchId} maxScore={analysis.maxScore} />;
    }
    return (
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {() =>
            analysis ? (
              <Overview analysis={analysis} onOpenQuestion={openQuestion} />
            ) : (
              <EmptyState
                icon={ChartColumn}
                message="The analysis appears when the first student submits."
              />
            )
          }
        </QueryView>
      </ScrollBody>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Analysis"
          subtitle={overall?.exam.title}
          actions={
            analysis && (
              <IconButton icon={Share2} label="Export" onPress={() => setIsExportOpen(true)} />
            )
          }
        >
          <SegmentedControl choices={TAB_CHOICES} value={tab} onChange={setTab} />
          {overall && overall.batches.length > 1 && (
            <ChipBar
              choices={[
                { value: undefined, label: 'All batches' },
                ...createChoices(overall.batches),
              ]}
              value={batchId}
              onChange={setBatchId}
            />
          )}
        </Header>
      }
    >
      {renderBody()}
      {isExportOpen && analysis && (
        <ExportSheet
          exam={analysis.exam}
          batchId={batchId}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
