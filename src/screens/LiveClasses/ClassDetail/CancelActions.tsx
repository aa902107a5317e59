import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { useCancelLiveClass, type LiveClass } from '../../../api/liveClasses';
import { ListRow, RowGroup } from '../../../components';
import { useAction } from '../../../hooks/useAction';

export function CancelActions({ liveClass }: { liveClass: LiveClass }) {
  const navigation = useNavigation();
  const cancelMutation = useCancelLiveClass(liveClass.id);
  const runAction = useAction();

  const cancelClass = (includesFollowing: boolean) =>
    runAction(() => cancelMutation.mutateAsync({ includesFollowing }).then(navigation.goBack), {
      confirmation: {
        title: includesFollowing ? 'Cancel this and all later weeks?' : 'Cancel this class?',
        message: 'Students will no longer see it in their timetable. This can’t be undone.',
        confirmLabel: includesFollowing ? 'Cancel classes' : 'Cancel class',
        cancelLabel: 'Keep',
        isDestructive: true,
      },
      successMessage: includesFollowing ? 'Classes cancelled' : 'Class cancelled',
    });

  return (
    <RowGroup>
      <ListRow
        icon={CalendarX}
        tone="danger"
        title="Cancel this class"
        trailing={null}
        onPress={() => cancelClass(false)}
      />
      {liveClass.seriesId !== null && (
        <ListRow
          icon={Repeat}
          tone="danger"
          title="Cancel this and later weeks"
          trailing={null}
          onPress={() => cancelClass(true)}
        />
      )}
    </RowGroup>
  );
}
