import { useContent } from '../../../api/content';
import { Header, QueryPlaceholder, Screen, ScrollBody } from '../../../components';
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
        <QueryPlaceholder error={error} onRetry={refetch} />
      </ScrollBody>
    </Screen>
  );
}

export function ContentEditorScreen({ route }: ScreenProps<'ContentEditor'>) {
  const { contentId } = route.params;
  return contentId ? <ExistingContentEditor contentId={contentId} /> : <EditorForm />;
}
