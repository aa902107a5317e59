import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useScoreTrend } from '../../../api/progress';
import { AppText, Badge, Card, Column, Icon, Row, TrendChart } from '../../../components';
import { formatPercent, formatSignedMarks } from '../../../utils/text';
import { summarizeTrend } from '../trend';

const SUMMARY_EXAM_COUNT = 6;

export function ProgressSummaryCard() {
  const navigation = useNavigation();
  const trend = summarizeTrend(useScoreTrend().data?.points.slice(-SUMMARY_EXAM_COUNT) ?? []);
  if (!trend) {
    return null;
  }
  const { ratios, latestRatio, percentChange } = trend;
  return (
    <Card padding="md" onPress={() => navigation.navigate('Progress')}>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="caption" color="textSecondary">
            {ratios.length > 1 ? `Your last ${ratios.length} tests` : 'Your last test'}
          </AppText>
          <Row>
            <AppText variant="title">{formatPercent(latestRatio)}</AppText>
            {percentChange ? (
              <Badge
                label={formatSignedMarks(percentChange)}
                tone={percentChange > 0 ? 'success' : 'danger'}
              />
            ) : null}
          </Row>
        </Column>
        {ratios.length > 1 ? (
          <Column isFlexible>
            <TrendChart ratios={ratios} label="Scores" isCompact />
          </Column>
        ) : (
          <Icon icon={ChevronRight} color="textSecondary" />
        )}
      </Row>
    </Card>
  );
}
