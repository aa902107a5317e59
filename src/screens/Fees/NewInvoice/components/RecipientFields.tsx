import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMembers } from '../../../../api/members';
import type { Schemas } from '../../../../api/types';
import {
  AppText,
  Avatar,
  Column,
  FormSelectField,
  ListRow,
  PickerField,
  QueryView,
  SearchField,
  SegmentedControl,
  Sheet,
} from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { formatPhoneNumber } from '../../../../utils/phoneNumbers';
import { joinDetails } from '../../../../utils/text';
import { NO_BATCHES_MESSAGE, useBatchChoices } from '../../../Setup/hooks/useBatchChoices';
import type { InvoiceFormControl } from '../invoiceForm';

const MATCH_COUNT = 20;
const AUDIENCE_CHOICES = [
  { value: 'batches', label: 'Whole batches' },
  { value: 'student', label: 'One student' },
];

interface SheetProps {
  onSelect(student: Schemas['MemberResponse']): void;
  onClose(): void;
}

function StudentSheet({ onSelect, onClose }: SheetProps) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const students = useMembers({ role: 'student', status: 'active', search, limit: MATCH_COUNT });
  return (
    <Sheet title="Student" onClose={onClose}>
      <SearchField
        label="Search name, email or phone"
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={students} skeleton="rows">
        {({ items, totalCount }) => (
          <Column gap="none">
            {items.map(student => (
              <ListRow
                key={student.id}
                leading={<Avatar name={student.name} tone="info" />}
                title={student.name}
                subtitle={joinDetails(
                  student.email,
                  student.phone && formatPhoneNumber(student.phone),
                )}
                trailing={null}
                onPress={() => {
                  onSelect(student);
                  onClose();
                }}
              />
            ))}
            {totalCount === 0 && <AppText color="textSecondary">No students found.</AppText>}
            {totalCount > items.length && (
              <AppText color="textSecondary">Search to find the others.</AppText>
            )}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}

export function RecipientFields({ control }: { control: InvoiceFormControl }) {
  const { field: audience } = useController({ control, name: 'audience' });
  const { field: student, fieldState } = useController({ control, name: 'student' });
  const [isChoosingStudent, setIsChoosingStudent] = useState(false);
  const batchChoices = useBatchChoices();
  return (
    <>
      <SegmentedControl
        choices={AUDIENCE_CHOICES}
        value={audience.value}
        onChange={audience.onChange}
      />
      {audience.value === 'batches' ? (
        <FormSelectField
          control={control}
          name="batchIds"
          label="Batches"
          hint="Students who already have this invoice don’t get it again."
          choices={batchChoices}
          emptyMessage={NO_BATCHES_MESSAGE}
        />
      ) : (
        <PickerField
          label="Student"
          valueText={student.value?.name}
          error={fieldState.error?.message}
          onPress={() => setIsChoosingStudent(true)}
        />
      )}
      {isChoosingStudent && (
        <StudentSheet onSelect={student.onChange} onClose={() => setIsChoosingStudent(false)} />
      )}
    </>
  );
}
