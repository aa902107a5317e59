import { useIsFocused } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useAttendance, type LiveClass } from '../../../api/liveClasses';
import type { Schemas } from '../../../api/types';
import { ChipBar, MIN_SEARCHABLE_COUNT, PagedList, SearchField } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { AttendanceRow } from './AttendanceRow';

interface Props {
  liveClass: LiveClass;
  header: ReactNode;
  renderControls?(attendance: Schemas['AttendanceResponse']): ReactNode;
}

/** The roster of a class that has started. It stays current while the class is live. */
export function AttendanceList({ liveClass, header, renderControls }: Props) {
  const [status, setStatus] = useState<Schemas['AttendanceFilter']>('joined');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const isLive = liveClass.status === 'live';
  const isPolled = useIsFocused() && isLive;
  const query = useAttendance(liveClass.id, { status, search }, { isPolled });
  const { joinedCount, rosterCount } = liveClass;
  const noStudentsText = isLive
    ? { message: 'Students appear here as they join.' }
    : { title: 'Nobody joined', message: 'No student came to this class.' };
  const noAbsenteesText = { title: 'Nobody is absent', message: 'Every student joined.' };

  return (
    <PagedList
      query={query}
      getKey={attendance => attendance.memberId}
      renderItem={attendance => (
        <AttendanceRow attendance={attendance} controls={renderControls?.(attendance)} />
      )}
      header={
        <>
          {header}
          <ChipBar<typeof status>
            choices={[
              { value: 'joined', label: `Joined ${joinedCount}` },
              { value: 'absent', label: `Absent ${rosterCount - joinedCount}` },
            ]}
            value={status}
            onChange={setStatus}
          />
          {rosterCount >= MIN_SEARCHABLE_COUNT && (
            <SearchField label="Search students" value={searchText} onChange={setSearchText} />
          )}
        </>
      }
      skeleton="rows"
      isFiltered={search !== ''}
      emptyState={{ icon: Users, ...(status === 'joined' ? noStudentsText : noAbsenteesText) }}
    />
  );
}
