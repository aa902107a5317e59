import { useIsFocused } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useQuestionImports } from '../../../api/questionImports';
import { Header, PagedList, Screen, SectionHeader } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { ImportRow } from './components/ImportRow';
import { ImportSources } from './components/ImportSources';

export function ImportQuestionsScreen({ route }: ScreenProps<'ImportQuestions'>) {
  const imports = useQuestionImports(useIsFocused());
  return (
    <Screen
      header={<Header title="Import questions" subtitle="You review them before they are added" />}
    >
      <PagedList
        query={imports}
        skeleton="rows"
        header={
          <>
            <ImportSources initialSubjectId={route.params.subjectId} />
            <SectionHeader title="Recent files" />
          </>
        }
        getKey={questionImport => questionImport.id}
        renderItem={questionImport => <ImportRow questionImport={questionImport} />}
        emptyState={{
          icon: FileUp,
          message: 'Your files stay here for 30 days, so you can finish a review later.',
        }}
      />
    </Screen>
  );
}
