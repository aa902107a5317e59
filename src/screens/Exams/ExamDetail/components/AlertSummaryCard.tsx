import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { useAlertSummary } from '../../../../api/alerts';
import { ListRow, RowGroup, StatRow } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServerNow } from '../../../../hooks/useServerNow';
import { spacing } from '../../../../theme';

export function AlertSummaryCard({ examId }: { examId: string }) {
  const navigation = useNavigation();
  const { data: summary, error } = useAlertSummary(examId);
  const { formatDateTime } = useFormatters();
  const now = useServerNow();

  function describeProgress(): string {
    if (!summary) {
      return error ? 'Couldn’t load the counts' : 'Counting…';
    }
    if (summary.queuedCount > 0) {
      const isDue = Date.parse(summary.sendAt) <= now;
      return isDue ? 'Sending now' : `Going out ${formatDateTime(summary.sendAt)}`;
    }
    if (summary.failedCount > 0) {
      return 'Failed alerts were shown in the app instead';
    }
    return summary.sentCount > 0 ? 'All sent' : 'No students to alert';
  }

  return (
    <RowGroup>
      <ListRow
        icon={BellRing}
        tone={summary?.failedCount ? 'warning' : 'neutral'}
        title="Student alerts"
        subtitle={describeProgress()}
        onPress={() => navigation.navigate('ExamAlerts', { examId })}
      />
      <View style={styles.counts}>
        <StatRow
          stats={[
            { label: 'Queued', value: summary?.queuedCount ?? '–' },
            { label: 'Sent', value: summary?.sentCount ?? '–' },
            { label: 'Failed', value: summary?.failedCount ?? '–' },
          ]}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ counts: { paddingVertical: spacing.md } });
