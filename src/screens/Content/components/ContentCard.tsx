import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText, Card, Column, Row, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { preventUnitBreaks } from '../../../utils/text';
import { ContentThumbnail } from './ContentThumbnail';

interface Props {
  content: Schemas['ContentSummary'];
  details: string;
  isNew?: boolean;
  actions?: ReactNode;
}

/** A list row that opens the content once it is ready. Children go below it. */
export function ContentCard({
  content,
  details,
  isNew,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  return (
    <Card padding="md">
      <Row gap="xs">
        <Touchable
          disabled={content.status !== 'ready'}
          onPress={() => navigation.navigate('ContentPlayer', { contentId: content.id })}
          style={styles.summary}
        >
          <ContentThumbnail content={content} />
          <Column gap="xxs" isFlexible>
            <AppText variant="strong" numberOfLines={2}>
              {content.title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {isNew && (
                <AppText variant="badge" color="link">
                  {'New · '}
                </AppText>
              )}
              {preventUnitBreaks(details)}
            </AppText>
          </Column>
        </Touchable>
        {actions}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
