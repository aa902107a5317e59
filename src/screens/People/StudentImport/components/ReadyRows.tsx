import type { Schemas } from '../../../../api/types';
import { AppText, Badge, ListRow, Notice, RowGroup } from '../../../../components';
import { formatPhoneNumber } from '../../../../utils/phoneNumbers';
import { formatCount, joinDetails } from '../../../../utils/text';
import { useBatchNameFormatter } from '../../../Setup/hooks/useBatchNameFormatter';

interface Props {
  preview: Schemas['StudentImportResult'];
  defaultBatchIds: string[];
}

/** The first students of the list, as they will be enrolled. */
export function ReadyRows({ preview: { sampleRows, importedCount }, defaultBatchIds }: Props) {
  const formatBatchNames = useBatchNameFormatter();
  if (importedCount === 0) {
    return <Notice tone="info" message="This list has no new students to enrol." />;
  }
  return (
    <>
      <RowGroup>
        {sampleRows.map(({ rowNumber, name, email, phone, batchIds }) => (
          <ListRow
            key={rowNumber}
            title={name}
            subtitle={joinDetails(
              email,
              phone && formatPhoneNumber(phone),
              formatBatchNames(batchIds.length > 0 ? batchIds : defaultBatchIds),
            )}
            trailing={<Badge label={`Row ${rowNumber}`} tone="success" />}
          />
        ))}
      </RowGroup>
      {importedCount > sampleRows.length && (
        <AppText color="textSecondary" align="center">
          {`and ${formatCount(importedCount - sampleRows.length, 'more student')}`}
        </AppText>
      )}
    </>
  );
}
