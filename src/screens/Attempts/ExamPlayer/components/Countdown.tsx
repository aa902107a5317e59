import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useServerNow } from '../../../../hooks/useServerNow';
import { colors, radii, spacing, tones } from '../../../../theme';
import { formatClock, formatCount } from '../../../../utils/text';

const FIRST_WARNING_SECONDS = 5 * 60;
const LAST_WARNING_SECONDS = 60;

function getWarning(remainingSeconds: number): string | undefined {
  if (remainingSeconds <= LAST_WARNING_SECONDS) {
    return 'Less than one minute left';
  }
  return remainingSeconds <= FIRST_WARNING_SECONDS ? 'Less than five minutes left' : undefined;
}

/** A screen reader would speak "42:18" as a time of day, and repeat it on every tick. */
function formatSpokenTime(remainingSeconds: number): string {
  return remainingSeconds < 60
    ? formatCount(Math.max(remainingSeconds, 0), 'second')
    : formatCount(Math.floor(remainingSeconds / 60), 'minute');
}

/** Holds the ticking state, so that a tick renders nothing outside this component. */
export function Countdown({ deadline }: { deadline: string }) {
  const remainingSeconds = Math.ceil((Date.parse(deadline) - useServerNow(250)) / 1000);
  const warning = getWarning(remainingSeconds);
  useAnnouncement(warning);

  return (
    <Row
      accessible
      role="timer"
      aria-label={`Time left: ${formatSpokenTime(remainingSeconds)}`}
      gap="xs"
      style={[styles.pill, warning !== undefined && styles.warning]}
    >
      <Icon icon={Timer} color="onDark" size={16} />
      <AppText variant="heading" color="onDark" isTabular maxFontSizeMultiplier={1.2}>
        {formatClock(remainingSeconds)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkFill,
  },
  warning: { backgroundColor: tones.live.fill },
});
