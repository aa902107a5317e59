import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useLiveClasses } from '../../../api/liveClasses';
import {
  Header,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../../components';
import { useSession } from '../../../context/MemberContext';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { ClassCard } from './ClassCard';

const VIEW_CHOICES = [
  { value: 'upcoming', label: 'Live and upcoming' },
  { value: 'past', label: 'Past classes' },
] as const;

const STUDENT_EMPTY_MESSAGES = {
  upcoming: 'When a teacher schedules a live class, it appears here.',
  past: 'Finished classes appear here with your attendance.',
};

const STAFF_EMPTY_MESSAGES = {
  upcoming: 'Teach on video, share your screen and take attendance automatically.',
  past: 'Finished classes appear here with their attendance.',
};

export function LiveClassListScreen() {
  const navigation = useNavigation();
  const isStaff = useSession().member.role !== 'student';
  const [view, setView] = useState<'upcoming' | 'past'>('upcoming');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText) || undefined;
  const classes = useLiveClasses({ view, search }, { subscribed: useIsFocused() });
  const scheduleAction = {
    label: 'Schedule class',
    onPress: () => navigation.navigate('LiveClassEditor', {}),
  };

  return (
    <Screen
      header={
        <Header
          title={isStaff ? 'Classes' : 'Live classes'}
          actions={isStaff && <IconButton icon={Plus} tone="accent" {...scheduleAction} />}
        >
          <SearchField label="Search classes" value={searchText} onChange={setSearchText} />
          <SegmentedControl choices={VIEW_CHOICES} value={view} onChange={setView} />
        </Header>
      }
    >
      <PagedList
        key={view}
        query={classes}
        getKey={liveClass => liveClass.id}
        renderItem={(liveClass, index) => (
          <ClassCard liveClass={liveClass} isFeatured={index === 0} />
        )}
        isFiltered={search !== undefined}
        emptyState={{
          icon: Radio,
          message: (isStaff ? STAFF_EMPTY_MESSAGES : STUDENT_EMPTY_MESSAGES)[view],
          action: isStaff ? scheduleAction : undefined,
        }}
      />
    </Screen>
  );
}
