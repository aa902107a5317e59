import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useAccuracyBreakdown, useScoreTrend } from '../../api/progress';
import { combineQueries } from '../../api/combineQueries';
import type { Schemas } from '../../api/types';
import {
  AppText,
  Card,
  EmptyState,
  Header,
  HeroCard,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  ScoreRing,
  Screen,
  ScrollBody,
  SectionHeader,
  StatRow,
  TrendChart,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import {
  formatCount,
  formatMarks,
  formatPercent,
  formatSignedMarks,
  joinDetails,
} from '../../utils/text';
import { AccuracySections } from './components/AccuracySections';
import { summarizeTrend } from './trend';

interface Props {
  scores: Schemas['ScoreTrend'];
  accuracy: Schemas['AccuracyBreakdown'];
}

function ProgressSections({ scores: { points }, accuracy }: Props) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const trend = summarizeTrend(points);
  if (!trend) {
    return (
      <EmptyState
        icon={TrendingUp}
        message="Finish a test to see your scores and the topics to work on."
      />
    );
  }
  const { latest, ratios, meanRatio, percentChange } = trend;
  return (
    <>
      <HeroCard>
        <ScoreRing
          label="Latest score"
          score={latest.score}
          maxScore={latest.maxScore}
          caption={latest.examTitle}
        />
        <StatRow
          isOnDark
          stats={[
            { label: 'Average', value: formatPercent(meanRatio) },
            { label: 'Best', value: formatPercent(Math.max(...ratios)) },
            {
              label: 'Latest change',
              value: percentChange === null ? '–' : formatSignedMarks(percentChange),
            },
          ]}
        />
      </HeroCard>
      <Card>
        <Row>
          <AppText variant="heading" role="heading" isFlexible>
            Score trend
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatCount(points.length, 'first attempt')}
          </AppText>
        </Row>
        <TrendChart ratios={ratios} label="Scores, oldest first" />
      </Card>
      <AccuracySections {...accuracy} />
      <SectionHeader title="Recent tests" />
      <RowGroup>
        {[...points].reverse().map(({ attemptId, examTitle, startedAt, score, maxScore }) => (
          <ListRow
            key={attemptId}
            title={examTitle}
            subtitle={joinDetails(
              formatDate(startedAt),
              `${formatMarks(score)} / ${maxScore}`,
              formatPercent(score / maxScore),
            )}
            onPress={() => navigation.navigate('Result', { attemptId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ProgressScreen() {
  const query = combineQueries({ scores: useScoreTrend(), accuracy: useAccuracyBreakdown() });
  return (
    <Screen header={<Header title="Progress" />}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{data => <ProgressSections {...data} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
