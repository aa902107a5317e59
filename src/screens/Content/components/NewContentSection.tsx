import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useContentList } from '../../../api/content';
import type { Schemas } from '../../../api/types';
import { AppText, Row, SectionHeader, SectionPlaceholder, Touchable } from '../../../components';
import { radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatLength } from '../contentText';
import { ContentThumbnail } from './ContentThumbnail';

function ContentTile({ content }: { content: Schemas['ContentSummary'] }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ContentPlayer', { contentId: content.id })}
      style={styles.tile}
    >
      <ContentThumbnail content={content} iconSize={20} style={styles.thumbnail} />
      <AppText variant="strong" numberOfLines={2}>
        {content.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {joinDetails(content.subject.name, formatLength(content))}
      </AppText>
    </Touchable>
  );
}

/** The two latest items that the student has not opened. It is hidden when there are none. */
export function NewContentSection() {
  const navigation = useNavigation();
  const { data, error, refetch } = useContentList({ progress: 'new', limit: 2 });
  const openLibrary = () => navigation.navigate('Tabs', { screen: 'StudentContent' });

  if (!data) {
    return (
      <SectionPlaceholder
        errorTitle="Couldn’t load new lectures."
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (data.items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="New for you" action={{ label: 'See all', onPress: openLibrary }} />
      <Row gap="md" align="flex-start">
        {data.items.map(content => (
          <ContentTile key={content.id} content={content} />
        ))}
        {data.items.length === 1 && <View style={styles.tile} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xxs },
  thumbnail: { aspectRatio: 16 / 9, marginBottom: spacing.xs, borderRadius: radii.control },
});
