import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useLiveClass, type LiveClass } from '../../../api/liveClasses';
import {
  Header,
  IconButton,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeader,
  StatRow,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { formatPercent } from '../../../utils/text';
import { AttendanceList } from '../components/AttendanceList';
import { ClassHero } from '../components/ClassHero';
import { EnterClassButton } from '../components/EnterClassButton';
import { CancelActions } from './CancelActions';

function AttendanceHeader({ liveClass }: { liveClass: LiveClass }) {
  const { joinedCount, rosterCount } = liveClass;
  return (
    <>
      <ClassHero liveClass={liveClass}>
        <StatRow
          isOnDark
          stats={[
            { label: 'Joined', value: joinedCount },
            { label: 'Absent', value: rosterCount - joinedCount },
            {
              label: 'Turnout',
              value: rosterCount ? formatPercent(joinedCount / rosterCount) : '–',
            },
          ]}
        />
        {liveClass.status === 'live' && <EnterClassButton liveClass={liveClass} />}
      </ClassHero>
      <SectionHeader title="Attendance" />
    </>
  );
}

export function LiveClassDetailScreen({ navigation, route }: ScreenProps<'LiveClassDetail'>) {
  const query = useLiveClass(route.params.liveClassId, { isPolled: useIsFocused() });
  const { data } = query;
  const editButton = data?.status === 'scheduled' && (
    <IconButton
      icon={Pencil}
      label="Edit class"
      onPress={() => navigation.navigate('LiveClassEditor', { liveClass: data })}
    />
  );

  return (
    <Screen header={<Header title="Class details" actions={editButton} />}>
      {data && data.status !== 'scheduled' ? (
        <AttendanceList liveClass={data} header={<AttendanceHeader liveClass={data} />} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <QueryView query={query}>
            {liveClass => (
              <>
                <ClassHero liveClass={liveClass}>
                  <EnterClassButton liveClass={liveClass} />
                </ClassHero>
                <Notice
                  tone="info"
                  message="Students are notified when you start, and attendance is taken as they join."
                />
                <CancelActions liveClass={liveClass} />
              </>
            )}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}
