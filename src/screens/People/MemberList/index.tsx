import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useMembers } from '../../../api/members';
import type { Schemas } from '../../../api/types';
import {
  Avatar,
  Badge,
  Chip,
  ChipScroller,
  FilterChip,
  Header,
  IconButton,
  ListRow,
  PagedList,
  RowGroup,
  Screen,
  SearchField,
  SectionHeader,
  SegmentedControl,
  type Choice,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { formatPhoneNumber } from '../../../utils/phoneNumbers';
import { formatCount, joinDetails } from '../../../utils/text';
import { useBatchChoices } from '../../Setup/hooks/useBatchChoices';
import { useBatchNameFormatter } from '../../Setup/hooks/useBatchNameFormatter';
import { ROLE_NOUNS, ROLE_TONES } from '../roles';
import { MoveStudentsSheet } from './MoveStudentsSheet';

const ROLE_CHOICES: Choice<Schemas['Role']>[] = [
  { value: 'student', label: 'Students' },
  { value: 'teacher', label: 'Teachers' },
  { value: 'management', label: 'Management' },
];

export function MemberListScreen() {
  const navigation = useNavigation();
  const { params } = useRoute<ScreenProps<'People'>['route']>();
  const [role, setRole] = useState(params?.role ?? 'student');
  const [chosenBatchId, setChosenBatchId] = useState(params?.batchId);
  const [showsInactive, setShowsInactive] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [isMoving, setIsMoving] = useState(false);
  const search = useDebouncedValue(searchText);
  const batchChoices = useBatchChoices();
  const formatBatchNames = useBatchNameFormatter();

  const isStudentList = role === 'student';
  const batchId = isStudentList ? chosenBatchId : undefined;
  const members = useMembers({
    role,
    search,
    batchId,
    withoutBatch: batchId === null,
    status: showsInactive ? 'inactive' : 'active',
  });
  const totalCount = members.data?.totalCount ?? 0;
  const isWholeBatch = batchId !== undefined && !search && !showsInactive;
  const addMember = () => navigation.navigate('MemberEditor', { role });
  const importList = () => navigation.navigate('StudentImport');

  const header = (
    <Header
      title="People"
      actions={
        <>
          <IconButton icon={Upload} label="Import students" onPress={importList} />
          <IconButton icon={Plus} label="Add a person" tone="accent" onPress={addMember} />
        </>
      }
    >
      <SegmentedControl choices={ROLE_CHOICES} value={role} onChange={setRole} />
      <SearchField
        label="Search name, email or phone"
        value={searchText}
        onChange={setSearchText}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={members}
        skeleton="rows"
        getKey={member => member.id}
        header={
          <>
            <ChipScroller>
              {isStudentList && (
                <FilterChip<string | null>
                  label="Batch"
                  choices={[...batchChoices, { value: null, label: 'No batch' }]}
                  value={batchId}
                  onChange={setChosenBatchId}
                />
              )}
              <Chip
                label="Deactivated"
                isSelected={showsInactive}
                onPress={() => setShowsInactive(!showsInactive)}
              />
            </ChipScroller>
            {totalCount > 0 && (
              <SectionHeader
                title={formatCount(totalCount, ROLE_NOUNS[role])}
                action={
                  isWholeBatch ? { label: 'Move all', onPress: () => setIsMoving(true) } : undefined
                }
              />
            )}
          </>
        }
        renderItem={member => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={member.name} tone={ROLE_TONES[member.role]} />}
              title={member.name}
              subtitle={joinDetails(
                isStudentList && formatBatchNames(member.batchIds),
                member.phone ? formatPhoneNumber(member.phone) : member.email,
              )}
              trailing={member.status === 'inactive' ? <Badge label="Deactivated" /> : undefined}
              onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
            />
          </RowGroup>
        )}
        isFiltered={Boolean(search) || showsInactive || batchId !== undefined}
        emptyState={{
          icon: Users,
          message: isStudentList
            ? 'Import your student list, or add students one at a time with +.'
            : 'Add your teachers, then allocate them to classrooms.',
          action: isStudentList
            ? { label: 'Import a list', onPress: importList }
            : { label: 'Add a teacher', onPress: addMember },
        }}
      />
      {isMoving && batchId !== undefined && (
        <MoveStudentsSheet
          fromBatchId={batchId}
          studentCount={totalCount}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Screen>
  );
}
