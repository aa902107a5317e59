import { useQueryClient } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMember } from '../../../api/members';
import { Badge, Header, IconButton, QueryView, Screen, ScrollBody } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useBatchNameFormatter } from '../../Setup/hooks/useBatchNameFormatter';
import { MemberHero } from '../components/MemberHero';
import { ActivationButton } from './components/ActivationButton';
import { StudentFees } from './components/StudentFees';
import { StudentResults } from './components/StudentResults';
import { TeacherClassrooms } from './components/TeacherClassrooms';

export function MemberDetailScreen({ navigation, route }: ScreenProps<'MemberDetail'>) {
  const memberQuery = useMember(route.params.memberId);
  const queryClient = useQueryClient();
  const formatBatchNames = useBatchNameFormatter();
  const { data } = memberQuery;
  const batchNames = data?.role === 'student' ? formatBatchNames(data.batchIds) : '';
  const editMember = () => navigation.navigate('MemberEditor', { member: data });

  return (
    <Screen
      header={
        <Header
          title="Profile"
          actions={data && <IconButton icon={Pencil} label="Edit details" onPress={editMember} />}
        />
      }
    >
      <ScrollBody onRefresh={() => queryClient.invalidateQueries()}>
        <QueryView query={memberQuery}>
          {member => (
            <>
              <MemberHero member={member}>
                {batchNames !== '' && <Badge label={batchNames} tone="onDark" />}
                {member.status === 'inactive' && <Badge label="Deactivated" tone="danger" />}
              </MemberHero>
              {member.role === 'student' && (
                <>
                  <StudentFees student={member} />
                  <StudentResults memberId={member.id} />
                </>
              )}
              {member.role === 'teacher' && <TeacherClassrooms memberId={member.id} />}
              <ActivationButton member={member} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
