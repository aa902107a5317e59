import { useIsFocused } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useContentList } from '../../../api/content';
import { useBatches, useClassrooms, useSubjects } from '../../../api/institute';
import type { ListFilters, Schemas } from '../../../api/types';
import {
  ChipScroller,
  createChoices,
  FilterChip,
  Header,
  IconButton,
  PagedList,
  Screen,
  SearchField,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';
import { ContentCard } from '../components/ContentCard';
import { formatLength } from '../contentText';
import { UploadStatus } from './components/UploadStatus';

// Durations, thumbnails and other phones' uploads change without any event.
const POLL_INTERVAL_MS = 10_000;

export function ContentListScreen({ navigation }: ScreenProps<'ContentList'>) {
  const [filters, setFilters] = useState<ListFilters<'/content'>>({});
  const [searchText, setSearchText] = useState('');
  const query = { ...filters, search: useDebouncedValue(searchText) };
  const contentList = useContentList(query, useIsFocused() ? POLL_INTERVAL_MS : undefined);
  const filterChips = [
    { name: 'classroomId', label: 'Classroom', records: useClassrooms().data },
    { name: 'batchId', label: 'Batch', records: useBatches().data },
    { name: 'subjectId', label: 'Subject', records: useSubjects().data },
  ] as const;

  function addContent() {
    // A filter could hide the new item and its progress.
    setFilters({});
    setSearchText('');
    navigation.navigate('ContentEditor', {});
  }

  function renderItem(content: Schemas['ContentSummary']) {
    return (
      <ContentCard
        content={content}
        details={joinDetails(content.subject.name, content.batch.name, formatLength(content))}
        actions={
          <IconButton
            icon={Pencil}
            label={`Edit: ${content.title}`}
            onPress={() => navigation.navigate('ContentEditor', { contentId: content.id })}
          />
        }
      >
        {content.status !== 'ready' && <UploadStatus key={content.id} content={content} />}
      </ContentCard>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Content"
          actions={
            <IconButton icon={Plus} label="New lecture" tone="accent" onPress={addContent} />
          }
        >
          <SearchField label="Search lectures" value={searchText} onChange={setSearchText} />
          <ChipScroller>
            {filterChips.map(({ name, label, records }) => (
              <FilterChip
                key={name}
                label={label}
                choices={createChoices(records)}
                value={filters[name] ?? undefined}
                onChange={value => setFilters({ ...filters, [name]: value })}
              />
            ))}
          </ChipScroller>
        </Header>
      }
    >
      <PagedList
        query={contentList}
        getKey={content => content.id}
        renderItem={renderItem}
        skeleton="rows"
        isFiltered={Object.values(query).some(Boolean)}
        emptyState={{
          icon: CloudUpload,
          message: 'Share a video, a recording, a picture or notes with a batch.',
          action: { label: 'Add a lecture', onPress: addContent },
        }}
      />
    </Screen>
  );
}
