import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Download from 'lucide-react-native/icons/download';
import Funnel from 'lucide-react-native/icons/funnel';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useContentList } from '../../../api/content';
import { useBatches, useSubjects } from '../../../api/institute';
import type { Schemas } from '../../../api/types';
import {
  ChipBar,
  ChoiceSheet,
  Column,
  createChoices,
  Header,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServerNow } from '../../../hooks/useServerNow';
import { ContinueCard } from './components/ContinueCard';
import { StudentContentCard } from './components/StudentContentCard';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function getPeriodTitle({ publishedAt }: Schemas['ContentSummary'], now: number): string {
  return now - Date.parse(publishedAt) < WEEK_MS ? 'This week' : 'Earlier';
}

export function StudentContentScreen() {
  const navigation = useNavigation();
  const now = useServerNow(60_000);
  const subjectChoices = createChoices(useSubjects().data);
  const batchChoices = createChoices(useBatches().data);
  const [subjectId, setSubjectId] = useState<string>();
  const [batchId, setBatchId] = useState<string>();
  const [isBatchSheetOpen, setIsBatchSheetOpen] = useState(false);
  // Null hides the search field.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText ?? '');
  const contentList = useContentList({ subjectId, batchId, search });
  const unfinishedContent = useContentList({ progress: 'unfinished', limit: 1 }).data?.items[0];
  const isFiltered = Boolean(subjectId || batchId || search);

  function renderItem(content: Schemas['ContentSummary'], index: number) {
    const previous = contentList.data?.items[index - 1];
    const title = getPeriodTitle(content, now);
    return (
      <Column>
        {(!previous || getPeriodTitle(previous, now) !== title) && <SectionHeader title={title} />}
        <StudentContentCard content={content} />
      </Column>
    );
  }

  const actions = (
    <>
      {searchText === null ? (
        <IconButton icon={Search} label="Search" onPress={() => setSearchText('')} />
      ) : (
        <IconButton icon={X} label="Close search" onPress={() => setSearchText(null)} />
      )}
      <IconButton
        icon={Funnel}
        label="Filter by batch"
        tone={batchId ? 'accent' : 'neutral'}
        onPress={() => setIsBatchSheetOpen(true)}
      />
      <IconButton
        icon={Download}
        label="Downloads"
        onPress={() => navigation.navigate('Downloads')}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title="Lectures"
          subtitle={batchChoices.find(choice => choice.value === batchId)?.label}
          actions={actions}
        >
          {searchText !== null && (
            <SearchField
              label="Search lectures"
              value={searchText}
              autoFocus
              onChange={setSearchText}
            />
          )}
          <ChipBar
            choices={[{ value: undefined, label: 'All' }, ...subjectChoices]}
            value={subjectId}
            onChange={setSubjectId}
          />
        </Header>
      }
    >
      <PagedList
        query={contentList}
        getKey={content => content.id}
        renderItem={renderItem}
        header={!isFiltered && unfinishedContent && <ContinueCard content={unfinishedContent} />}
        skeleton="rows"
        isFiltered={isFiltered}
        emptyState={{
          icon: CirclePlay,
          message: 'Lectures and notes that your teachers share appear here.',
        }}
      />
      {isBatchSheetOpen && (
        <ChoiceSheet
          title="Batch"
          choices={[{ value: undefined, label: 'All my batches' }, ...batchChoices]}
          selectedValues={[batchId]}
          onSelect={setBatchId}
          onClose={() => setIsBatchSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
