import { useIsFocused, useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useLiveClasses, type LiveClass } from '../../../api/liveClasses';
import { Badge, ListRow, RowGroup, SectionHeader, SectionPlaceholder } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { joinDetails } from '../../../utils/text';
import { getStatusBadge, isPastClass } from '../classStatus';
import { EnterClassButton } from './EnterClassButton';

function TodayClassRow({ liveClass }: { liveClass: LiveClass }) {
  const navigation = useNavigation();
  const now = useServerNow();
  const { formatPattern, formatTime } = useFormatters();
  const times = `${formatPattern(liveClass.startsAt, 'h:mm')} – ${formatTime(liveClass.endsAt)}`;
  const content = {
    icon: Radio,
    title: liveClass.title,
    subtitle: joinDetails(
      liveClass.status === 'live' ? 'Live now' : times,
      liveClass.classroomName,
    ),
  };

  return isPastClass(liveClass, now) ? (
    <ListRow
      {...content}
      trailing={<Badge {...getStatusBadge(liveClass, now)} />}
      onPress={() => navigation.navigate('LiveClassDetail', { liveClassId: liveClass.id })}
    />
  ) : (
    <ListRow
      {...content}
      tone={liveClass.status === 'live' ? 'live' : 'danger'}
      trailing={<EnterClassButton liveClass={liveClass} isSmall />}
    />
  );
}

/** Today's classes in the teacher's classrooms, for Teacher Home. */
export function TodayClassesSection() {
  const navigation = useNavigation();
  const { data, error, refetch } = useLiveClasses(
    { view: 'today' },
    { subscribed: useIsFocused() },
  );
  const scheduleClass = () => navigation.navigate('LiveClassEditor', {});

  return (
    <>
      <SectionHeader
        title="Today’s classes"
        action={{ label: 'Schedule class', onPress: scheduleClass }}
      />
      {!data && (
        <SectionPlaceholder
          errorTitle="Couldn’t load today’s classes."
          error={error}
          onRetry={refetch}
        />
      )}
      {data && (
        <RowGroup>
          {data.items.map(liveClass => (
            <TodayClassRow key={liveClass.id} liveClass={liveClass} />
          ))}
          {data.items.length === 0 && (
            <ListRow icon={Radio} title="No classes today" subtitle="Your timetable is clear." />
          )}
        </RowGroup>
      )}
    </>
  );
}
