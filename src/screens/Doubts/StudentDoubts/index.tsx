import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDoubts } from '../../../api/doubts';
import type { Schemas } from '../../../api/types';
import {
  AppText,
  Badge,
  Card,
  ChipBar,
  Column,
  Header,
  PagedList,
  RichText,
  Row,
  Screen,
  type Choice,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/types';
import { colors, radii, spacing } from '../../../theme';
import { capitalizeFirst, joinDetails } from '../../../utils/text';
import { TargetSummary } from '../components/TargetSummary';
import { BADGES_BY_STATUS } from '../doubtBadges';

const STATUS_CHOICES: Choice<Schemas['DoubtStatus'] | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'open', label: 'Waiting' },
  { value: 'answered', label: 'Answered' },
];

function AnswerExcerpt({ answer }: { answer: Schemas['DoubtAnswerResponse'] }) {
  const attachment = answer.mediaKind === 'image' ? 'a picture' : answer.mediaKind;
  return (
    <Column gap="xxs" style={styles.excerpt}>
      <AppText variant="label">
        {joinDetails(answer.authorName, attachment && `with ${attachment}`)}
      </AppText>
      <RichText text={answer.text} numberOfLines={3} />
    </Column>
  );
}

export function StudentDoubtsScreen({ navigation }: ScreenProps<'StudentDoubts'>) {
  const [status, setStatus] = useState<Schemas['DoubtStatus']>();
  const doubts = useDoubts({ status });
  const { formatDay } = useFormatters();

  return (
    <Screen
      header={
        <Header title="Doubts">
          <ChipBar choices={STATUS_CHOICES} value={status} onChange={setStatus} />
        </Header>
      }
    >
      <PagedList
        query={doubts}
        isFiltered={Boolean(status)}
        emptyState={{
          icon: MessageCircleQuestionMark,
          message: 'Tap “Raise doubt” on a lecture, or on a question in your result.',
        }}
        getKey={doubt => doubt.id}
        renderItem={doubt => (
          <Card onPress={() => navigation.navigate('DoubtThread', { targetId: doubt.targetId })}>
            <TargetSummary target={doubt} />
            <AppText numberOfLines={3}>{doubt.text}</AppText>
            {doubt.answer && <AnswerExcerpt answer={doubt.answer} />}
            <Row justify="space-between">
              <Badge {...BADGES_BY_STATUS[doubt.status]} />
              <AppText variant="caption" color="textSecondary">
                {capitalizeFirst(formatDay(doubt.answer?.at ?? doubt.createdAt))}
              </AppText>
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  excerpt: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.fill },
});
