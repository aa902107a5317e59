import { useIsFocused, useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useLiveClasses } from '../../../api/liveClasses';
import { Badge, ListRow, RowGroup, SectionPlaceholder } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { joinDetails } from '../../../utils/text';
import { getStatusBadge, isPastClass } from '../classStatus';
import { EnterClassButton } from './EnterClassButton';

/** The student's live or next class, for Student Home. */
export function NextClassCard() {
  const navigation = useNavigation();
  const now = useServerNow();
  const { formatDateTime } = useFormatters();
  const { data, error, refetch } = useLiveClasses(
    { view: 'upcoming' },
    { subscribed: useIsFocused() },
  );
  const liveClass = data?.items.find(item => !isPastClass(item, now));

  if (!data) {
    return (
      <SectionPlaceholder
        errorTitle="Couldn’t load your classes."
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!liveClass) {
    return (
      <RowGroup>
        <ListRow
          icon={Radio}
          title="No live classes scheduled"
          subtitle="Your next one appears here"
          onPress={() => navigation.navigate('Tabs', { screen: 'LiveClasses' })}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {liveClass.status === 'live' ? (
        <ListRow
          icon={Radio}
          tone="live"
          title={liveClass.title}
          subtitle={joinDetails('Live now', liveClass.teacherName)}
          trailing={<EnterClassButton liveClass={liveClass} isSmall />}
        />
      ) : (
        <ListRow
          icon={Radio}
          tone="danger"
          title={liveClass.title}
          subtitle={joinDetails('Live class', formatDateTime(liveClass.startsAt))}
          trailing={<Badge {...getStatusBadge(liveClass, now)} />}
          onPress={() => navigation.navigate('LiveClassRoom', { liveClassId: liveClass.id })}
        />
      )}
    </RowGroup>
  );
}
