import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useQuestions } from '../../../api/questions';
import { AppText, Button, Card, Header, IconButton, PagedList, Screen } from '../../../components';
import { formatCount } from '../../../utils/text';
import { QuestionFilterBar } from '../components/QuestionFilterBar';
import { QuestionSummary } from '../components/QuestionSummary';
import { useQuestionFilters } from '../hooks/useQuestionFilters';

export function QuestionBankScreen() {
  const navigation = useNavigation();
  const { filters, setFilters, appliedFilters, isFiltered } = useQuestionFilters();
  const questions = useQuestions(appliedFilters);
  const totalCount = questions.data?.totalCount ?? 0;

  function addQuestion() {
    const { subjectId, topic } = filters;
    navigation.navigate('QuestionEditor', {
      initialValues: { subjectId: subjectId ?? undefined, topic },
    });
  }

  return (
    <Screen
      header={
        <Header
          title="Question bank"
          actions={
            <>
              <Button
                label="Import"
                icon={FileUp}
                variant="outline"
                isSmall
                onPress={() =>
                  navigation.navigate('ImportQuestions', {
                    subjectId: filters.subjectId ?? undefined,
                  })
                }
              />
              <IconButton icon={Plus} label="New question" tone="accent" onPress={addQuestion} />
            </>
          }
        >
          <QuestionFilterBar filters={filters} onChange={setFilters} />
        </Header>
      }
    >
      <PagedList
        query={questions}
        getKey={question => question.id}
        header={
          totalCount > 0 && (
            <AppText variant="label" color="textSecondary">
              {formatCount(totalCount, 'question')}
            </AppText>
          )
        }
        renderItem={question => (
          <Card onPress={() => navigation.navigate('QuestionEditor', { question })}>
            <QuestionSummary question={question} />
          </Card>
        )}
        isFiltered={isFiltered}
        emptyState={{
          icon: Library,
          message: 'Write a question or import a whole paper, then use it in any test.',
          action: { label: 'Add a question', onPress: addQuestion },
        }}
      />
    </Screen>
  );
}
