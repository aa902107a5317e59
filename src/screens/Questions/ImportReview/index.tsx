import { useQuestionImport } from '../../../api/questionImports';
import { QueryView, Screen, ScrollBody, Skeleton } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { ProgressCard } from '../components/ProgressCard';
import { DraftReview } from './components/DraftReview';
import { ImportFailure } from './components/ImportFailure';
import { ReviewHeader } from './components/ReviewHeader';

export function ImportReviewScreen({ route }: ScreenProps<'ImportReview'>) {
  const query = useQuestionImport(route.params.importId);
  if (query.data?.status === 'ready') {
    return (
      <DraftReview questionImport={query.data} isStale={query.isError} onRefresh={query.refetch} />
    );
  }
  return (
    <Screen header={<ReviewHeader questionImport={query.data} />}>
      <ScrollBody>
        <QueryView query={query} skeleton="cards">
          {({ errorCode, progress }) =>
            errorCode ? (
              <ImportFailure errorCode={errorCode} />
            ) : (
              <>
                <ProgressCard
                  title="Finding the questions"
                  message="You can leave and come back."
                  ratio={progress}
                />
                <Skeleton itemCount={3} />
              </>
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
