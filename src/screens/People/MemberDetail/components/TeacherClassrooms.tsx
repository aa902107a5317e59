import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { ListRow, QueryView, RowGroup, SectionHeader } from '../../../../components';
import { formatCount, joinDetails } from '../../../../utils/text';
import { useAllocations } from '../../../Setup/hooks/useAllocations';

export function TeacherClassrooms({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const { data, ...query } = useAllocations();
  const ownClassrooms = data?.filter(({ teacherIds }) => teacherIds.includes(memberId));
  return (
    <>
      <SectionHeader
        title="Classrooms"
        action={{ label: 'Allocate', onPress: () => navigation.navigate('Classrooms') }}
      />
      <QueryView query={{ ...query, data: ownClassrooms }} skeleton="rows">
        {classrooms => (
          <RowGroup>
            {classrooms.map(({ id, name, batchNames, studentCount }) => (
              <ListRow
                key={id}
                icon={DoorOpen}
                tone="review"
                title={name}
                subtitle={joinDetails(batchNames, formatCount(studentCount, 'student'))}
              />
            ))}
            {classrooms.length === 0 && (
              <ListRow
                icon={DoorOpen}
                title="Nothing yet"
                subtitle="Allocate a classroom so that they can teach its batches."
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
