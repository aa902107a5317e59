import { useState } from 'react';
import { usePlatform } from '../../../context/AppContext';
import { useAction } from '../../../hooks/useAction';
import type { LocalFile } from '../../../platform/files';
import { generateId } from '../../../utils/ids';
import { ImportIntro } from './components/ImportIntro';
import { ImportReview } from './components/ImportReview';
import { ImportSummary, type CompletedImport } from './components/ImportSummary';

export function StudentImportScreen() {
  const { files } = usePlatform();
  const runAction = useAction();
  const [file, setFile] = useState<LocalFile & { selectionId: string }>();
  const [completedImport, setCompletedImport] = useState<CompletedImport>();

  const chooseFile = () =>
    runAction(async () => {
      const picked = await files.pickDocument(['spreadsheet']);
      if (picked) {
        // A corrected file can have the same URI, and must not get the earlier preview.
        setFile({ ...picked, selectionId: generateId() });
      }
    });

  if (completedImport) {
    return <ImportSummary {...completedImport} />;
  }
  return file ? (
    <ImportReview
      key={file.selectionId}
      file={file}
      onChooseFile={chooseFile}
      onImported={setCompletedImport}
    />
  ) : (
    <ImportIntro onChooseFile={chooseFile} />
  );
}
