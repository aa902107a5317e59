import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { Schemas } from '../../../../api/types';
import { Badge, ListRow, RowGroup, type BadgeProps } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { formatCount, joinDetails } from '../../../../utils/text';

type QuestionImport = Schemas['QuestionImportSummary'];

function getStatusBadge({ status, addedCount }: QuestionImport): BadgeProps {
  if (status === 'parsing') {
    return { label: 'Reading', tone: 'info' };
  }
  if (status === 'failed') {
    return { label: 'Not read', tone: 'danger' };
  }
  return addedCount > 0
    ? { label: `${addedCount} added`, tone: 'success' }
    : { label: 'To review', tone: 'warning' };
}

export function ImportRow({ questionImport }: { questionImport: QuestionImport }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { id, fileName, source, draftCount, createdAt } = questionImport;
  return (
    <RowGroup>
      <ListRow
        icon={source === 'pdf' ? FileText : FileSpreadsheet}
        title={fileName}
        subtitle={joinDetails(
          formatDate(createdAt),
          draftCount > 0 && formatCount(draftCount, 'question'),
        )}
        trailing={<Badge {...getStatusBadge(questionImport)} />}
        onPress={() => navigation.navigate('ImportReview', { importId: id })}
      />
    </RowGroup>
  );
}
