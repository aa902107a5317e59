import { useContent } from '../../../api/content';
import { ErrorState, Header, Screen, ScrollBody, Skeleton } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { EditorForm } from './components/EditorForm';

function ExistingContentEditor({ contentId }: { contentId: string }) {
  const { data, error, refetch } = useContent(contentId);
  if (data) {
    return <EditorForm content={data} />;
  }
  return (
    <Screen header={<Header title="Edit lecture" />}>
      <ScrollBody>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </ScrollBody>
    </Screen>
  );
}

export function ContentEditorScreen({ route }: ScreenProps<'ContentEditor'>) {
  const { contentId } = route.params;
  return contentId ? <ExistingContentEditor contentId={contentId} /> : <EditorForm />;
}
