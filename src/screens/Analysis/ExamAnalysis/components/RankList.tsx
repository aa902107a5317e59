import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRanks } from '../../../../api/analysis';
import {
  AppText,
  Icon,
  ListRow,
  PagedList,
  Row,
  RowGroup,
  SearchField,
} from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { colors, radii, spacing } from '../../../../theme';
import { formatMarks } from '../../../../utils/text';

const HIGHLIGHTED_RANK_COUNT = 3;

interface Props {
  examId: string;
  batchId: string | undefined;
  maxScore: number;
}

export function RankList({ examId, batchId, maxScore }: Props) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const ranks = useRanks(examId, { batchId, search });

  return (
    <PagedList
      query={ranks}
      skeleton="rows"
      header={<SearchField label="Search students" value={searchText} onChange={setSearchText} />}
      isFiltered={Boolean(search)}
      emptyState={{ icon: Trophy, message: 'Ranks appear as students submit.' }}
      getKey={item => item.attemptId}
      renderItem={({ attemptId, rank, studentName, batchName, score }) => (
        <RowGroup>
          <ListRow
            title={studentName}
            subtitle={batchName}
            leading={
              <View style={[styles.rank, rank <= HIGHLIGHTED_RANK_COUNT && styles.highlightedRank]}>
                <AppText variant="strong" aria-label={`Rank ${rank}`}>
                  {rank}
                </AppText>
              </View>
            }
            trailing={
              <Row gap="xs">
                <AppText variant="strong" isTabular>
                  {formatMarks(score)}
                  <AppText variant="caption" color="textSecondary">{` / ${maxScore}`}</AppText>
                </AppText>
                <Icon icon={ChevronRight} color="textSecondary" />
              </Row>
            }
            onPress={() => navigation.navigate('Result', { attemptId })}
          />
        </RowGroup>
      )}
    />
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  highlightedRank: { backgroundColor: colors.accentSoft },
});
