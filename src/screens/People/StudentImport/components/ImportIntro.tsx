import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import Upload from 'lucide-react-native/icons/upload';
import { useFetchStudentTemplate } from '../../../../api/studentImports';
import {
  Button,
  EmptyState,
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { useShareCsv } from '../../../../hooks/useShareCsv';

export function ImportIntro({ onChooseFile }: { onChooseFile(): unknown }) {
  const templateMutation = useFetchStudentTemplate();
  const shareCsv = useShareCsv();
  const runAction = useAction();
  const shareTemplate = () =>
    runAction(async () => shareCsv('Student list.csv', await templateMutation.mutateAsync()));

  return (
    <Screen
      header={<Header title="Import students" />}
      footer={<Button label="Choose a file" icon={Upload} onPress={onChooseFile} />}
    >
      <ScrollBody>
        <EmptyState
          icon={FileSpreadsheet}
          title="Bring your student list"
          message="Use the Excel or CSV file you already have, with up to 5,000 students."
        />
        <RowGroup>
          <ListRow
            icon={Columns3}
            tone="info"
            title="A name, and an email or phone"
            subtitle="In any order. A batch column is optional, and others are ignored."
          />
          <ListRow
            icon={Eye}
            tone="success"
            title="You check it first"
            subtitle="Nobody is enrolled until you confirm, and nobody is enrolled twice."
          />
          <ListRow
            icon={Share2}
            tone="review"
            title="Share the template"
            subtitle="An empty list for your office to fill in"
            onPress={shareTemplate}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
