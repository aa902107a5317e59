import { getCodeMessage } from '../../../../api/errorMessages';
import type { Schemas } from '../../../../api/types';
import { AppText, Badge, Card, Row } from '../../../../components';
import { formatPhoneNumber } from '../../../../utils/phoneNumbers';

type RowError = Schemas['StudentImportError'];

function describeCause({ code, duplicateOfRowNumber }: RowError): string {
  if (duplicateOfRowNumber !== null) {
    return `Same ${code === 'duplicate_email' ? 'email' : 'phone number'} as row ${duplicateOfRowNumber}.`;
  }
  return code === 'contact_required' ? 'There is no email or phone number.' : getCodeMessage(code);
}

export function RejectedRow({ error }: { error: RowError }) {
  return (
    <Card gap="xs" padding="md" borderColor="warningBorder">
      <Row>
        <AppText variant="strong" numberOfLines={1} isFlexible>
          {error.name || 'No name'}
        </AppText>
        <Badge label={`Row ${error.rowNumber}`} tone="warning" />
      </Row>
      <AppText color="warning">{describeCause(error)}</AppText>
      {error.value !== '' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatPhoneNumber(error.value)}
        </AppText>
      )}
    </Card>
  );
}
