import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { getCodeMessage, getErrorMessage } from '../../../../api/errorMessages';
import {
  useImportStudents,
  useStudentImportPreview,
  type StudentImportRequest,
} from '../../../../api/studentImports';
import type { Schemas } from '../../../../api/types';
import {
  Button,
  Card,
  CardHeader,
  ChipBar,
  EmptyState,
  ErrorState,
  Header,
  List,
  Notice,
  Row,
  Screen,
  SelectField,
  Skeleton,
} from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import type { LocalFile } from '../../../../platform/files';
import { isTransientError } from '../../../../services/errors';
import { formatCount, joinDetails } from '../../../../utils/text';
import { useBatchChoices } from '../../../Setup/hooks/useBatchChoices';
import { ColumnSheet, ColumnSummary } from './ColumnMapping';
import type { CompletedImport } from './ImportSummary';
import { ReadyRows } from './ReadyRows';
import { RejectedRow } from './RejectedRow';

type RowTab = 'ready' | 'rejected';

interface Props {
  file: LocalFile;
  onChooseFile(): unknown;
  onImported(completedImport: CompletedImport): void;
}

export function ImportReview({ file, onChooseFile, onImported }: Props) {
  const [request, setRequest] = useState<StudentImportRequest>({ file });
  const [batchId, setBatchId] = useState<string | null>(null);
  const [chosenTab, setChosenTab] = useState<RowTab>('rejected');
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { data, error, refetch, isFetching } = useStudentImportPreview(request);
  const importMutation = useImportStudents();
  const batchChoices = useBatchChoices();
  const runAction = useAction();

  const rowErrors = data?.hasRequiredColumns ? data.errors : [];
  const readyCount = data?.importedCount ?? 0;
  const tab = rowErrors.length > 0 ? chosenTab : 'ready';
  const batchIds = batchId ? [batchId] : [];

  const importStudents = () =>
    runAction(async () =>
      onImported({ result: await importMutation.mutateAsync({ ...request, batchId }), batchIds }),
    );

  function renderPlaceholder() {
    if (!error) {
      return <Skeleton />;
    }
    return isTransientError(error) ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <EmptyState
        icon={FileSpreadsheet}
        title="Couldn’t use this file"
        message={getErrorMessage(error)}
        action={{ label: 'Choose another file', onPress: onChooseFile }}
      />
    );
  }

  function renderPreview(preview: Schemas['StudentImportResult']) {
    return (
      <>
        <Card gap="sm">
          <CardHeader
            title="Columns we read"
            action={{ label: 'Change', onPress: () => setIsEditingColumns(true) }}
          />
          <ColumnSummary columns={preview.columns} sourceColumns={preview.sourceColumns} />
          {!preview.hasRequiredColumns && (
            <Notice message={getCodeMessage('student_columns_missing')} />
          )}
        </Card>
        <Card gap="lg">
          {preview.sheetNames.length > 1 && (
            <SelectField
              label="Sheet"
              hint={`This file has ${preview.sheetNames.length} sheets. Import them one at a time.`}
              choices={preview.sheetNames.map((label, value) => ({ label, value }))}
              value={preview.sheetIndex}
              onChange={sheetIndex => setRequest({ file, sheetIndex })}
            />
          )}
          <SelectField<string | null>
            label="Default batch"
            hint="For students whose row names no batch."
            choices={[...batchChoices, { value: null, label: 'No batch' }]}
            value={batchId}
            onChange={setBatchId}
          />
        </Card>
        {rowErrors.length > 0 && (
          <ChipBar<RowTab>
            choices={[
              { value: 'ready', label: `Ready ${readyCount}` },
              { value: 'rejected', label: `Rejected ${rowErrors.length}` },
            ]}
            value={tab}
            onChange={setChosenTab}
          />
        )}
        {preview.hasRequiredColumns && tab === 'ready' && (
          <ReadyRows preview={preview} defaultBatchIds={batchIds} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Review import"
          subtitle={joinDetails(
            file.name,
            data && `${formatCount(readyCount + data.errors.length, 'row')} found`,
          )}
        />
      }
      footer={
        data && (
          <Row>
            <Button
              label="Other file"
              variant="outline"
              isDisabled={importMutation.isPending}
              onPress={onChooseFile}
            />
            <Button
              label={`Enrol ${formatCount(readyCount, 'student')}`}
              isBusy={isFetching || importMutation.isPending}
              isDisabled={readyCount === 0}
              isFlexible
              onPress={importStudents}
            />
          </Row>
        )
      }
    >
      <List
        items={tab === 'rejected' ? rowErrors : []}
        getKey={rowError => String(rowError.rowNumber)}
        header={data && renderPreview(data)}
        renderItem={rowError => <RejectedRow error={rowError} />}
        placeholder={data ? undefined : renderPlaceholder()}
      />
      {isEditingColumns && data && (
        <ColumnSheet
          columns={request.columns ?? data.columns}
          sourceColumns={data.sourceColumns}
          onChange={columns => setRequest({ ...request, columns })}
          onClose={() => setIsEditingColumns(false)}
        />
      )}
    </Screen>
  );
}
