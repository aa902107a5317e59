import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useSubjects } from '../../../../api/institute';
import { useFetchQuestionTemplate, useUploadQuestionFile } from '../../../../api/questionImports';
import { Button, ImageSourceSheet, ListRow, RowGroup } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useAction } from '../../../../hooks/useAction';
import { useShareCsv } from '../../../../hooks/useShareCsv';
import type { DocumentKind } from '../../../../platform/files';
import { PhotoProgressCard, ProgressCard } from '../../components/ProgressCard';
import { SubjectField } from '../../components/SubjectField';
import { usePhotoQuestion } from '../../hooks/usePhotoQuestion';

export function ImportSources({ initialSubjectId }: { initialSubjectId?: string }) {
  const navigation = useNavigation();
  const { files } = usePlatform();
  const { data: subjects = [] } = useSubjects();
  const [chosenSubjectId, setChosenSubjectId] = useState(initialSubjectId);
  const subjectId = chosenSubjectId ?? (subjects.length === 1 ? subjects[0]?.id : undefined);
  const [isSubjectRequired, setIsSubjectRequired] = useState(false);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const [uploadRatio, setUploadRatio] = useState(0);
  const uploadMutation = useUploadQuestionFile(setUploadRatio);
  const photoMutation = usePhotoQuestion(subjectId);
  const templateMutation = useFetchQuestionTemplate();
  const shareCsv = useShareCsv();
  const runAction = useAction();

  async function importFile(kind: DocumentKind) {
    if (!subjectId) {
      setIsSubjectRequired(true);
      return;
    }
    const file = await files.pickDocument([kind]);
    if (!file) {
      return;
    }
    setUploadRatio(0);
    const { id } = await uploadMutation.mutateAsync({ file, subjectId });
    if (navigation.isFocused()) {
      navigation.navigate('ImportReview', { importId: id });
    }
  }

  if (uploadMutation.isPending) {
    return (
      <ProgressCard
        title="Sending your file"
        message={uploadMutation.variables.file.name}
        ratio={uploadRatio}
      />
    );
  }
  if (photoMutation.isPending) {
    return <PhotoProgressCard />;
  }
  return (
    <>
      <SubjectField
        value={subjectId ?? ''}
        error={
          isSubjectRequired && !subjectId
            ? 'Choose a subject first. For a mixed paper, choose its first one.'
            : undefined
        }
        onChange={setChosenSubjectId}
      />
      <RowGroup>
        <ListRow
          icon={FileText}
          tone="accent"
          title="PDF paper"
          subtitle="With its figures and answer key"
          onPress={() => runAction(() => importFile('pdf'))}
        />
        <ListRow
          icon={FileSpreadsheet}
          tone="info"
          title="Spreadsheet"
          subtitle="Excel, CSV or ODS, one question a row"
          onPress={() => runAction(() => importFile('spreadsheet'))}
        />
        <ListRow
          icon={Camera}
          tone="review"
          title="Photo"
          subtitle="One question from a book or the board"
          onPress={() => setIsPickingPhoto(true)}
        />
      </RowGroup>
      <Button
        label="Share the spreadsheet template"
        icon={Share2}
        variant="outline"
        isBusy={templateMutation.isPending}
        onPress={() =>
          runAction(async () =>
            shareCsv('question-template.csv', await templateMutation.mutateAsync()),
          )
        }
      />
      {isPickingPhoto && (
        <ImageSourceSheet
          onPick={photoMutation.mutateAsync}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </>
  );
}
