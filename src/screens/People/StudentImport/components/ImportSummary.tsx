import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { Schemas } from '../../../../api/types';
import { Button, EmptyState, Header, List, Notice, Row, Screen } from '../../../../components';
import type { ScreenProps } from '../../../../navigation/types';
import { formatCount } from '../../../../utils/text';
import { RejectedRow } from './RejectedRow';

export interface CompletedImport {
  result: Schemas['StudentImportResult'];
  /** The default batch, if one was chosen. */
  batchIds: string[];
}

export function ImportSummary({ result: { importedCount, errors }, batchIds }: CompletedImport) {
  const navigation = useNavigation<ScreenProps<'StudentImport'>['navigation']>();
  return (
    <Screen
      header={<Header title="Import finished" />}
      footer={
        <Row>
          <Button
            label="Create invoices"
            variant="outline"
            onPress={() => navigation.replace('NewInvoice', { batchIds })}
          />
          <Button label="Done" isFlexible onPress={navigation.goBack} />
        </Row>
      }
    >
      <List
        items={errors}
        getKey={error => String(error.rowNumber)}
        header={
          <>
            <EmptyState
              icon={UserCheck}
              title={`${formatCount(importedCount, 'student')} enrolled`}
              message="They can sign in now with their email or phone."
            />
            {errors.length > 0 && (
              <Notice
                title={`${formatCount(errors.length, 'row')} left out.`}
                message="Correct your file and import it again. Nobody is enrolled twice."
              />
            )}
          </>
        }
        renderItem={error => <RejectedRow error={error} />}
      />
    </Screen>
  );
}
