import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import {
  AppText,
  Column,
  HeroCard,
  Icon,
  ProgressBar,
  Row,
  Touchable,
} from '../../../../components';
import { useContentServices } from '../../../../context/ContentContext';
import { colors, radii } from '../../../../theme';
import { formatTimeSpan, joinDetails } from '../../../../utils/text';

export function ContinueCard({ content }: { content: Schemas['ContentSummary'] }) {
  const navigation = useNavigation();
  const { viewHistory } = useContentServices();
  const positionSeconds = useSyncExternalStore(viewHistory.records.subscribe, () =>
    viewHistory.getPosition(content),
  );
  const durationSeconds = content.durationSeconds ?? 0;
  const timeLeft = formatTimeSpan((durationSeconds - positionSeconds) * 1000);

  return (
    <Touchable onPress={() => navigation.navigate('ContentPlayer', { contentId: content.id })}>
      <HeroCard>
        <Row gap="md">
          <Column gap="xs" isFlexible>
            <AppText variant="caption" color="onDarkSecondary">
              {content.kind === 'audio' ? 'Continue listening' : 'Continue watching'}
            </AppText>
            <AppText variant="title" color="onDark" numberOfLines={2}>
              {content.title}
            </AppText>
            <AppText variant="caption" color="onDarkSecondary">
              {joinDetails(content.subject.name, `${timeLeft} left`)}
            </AppText>
          </Column>
          <View style={styles.playDisc}>
            <Icon icon={Play} size={22} />
          </View>
        </Row>
        <ProgressBar label="Played" ratio={positionSeconds / durationSeconds} isOnDark />
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  playDisc: { padding: 17, borderRadius: radii.pill, backgroundColor: colors.accent },
});
