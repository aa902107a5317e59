import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../../../components';
import { useServerNow } from '../../../../hooks/useServerNow';
import { colors, radii, spacing, tones } from '../../../../theme';
import { formatClock } from '../../../../utils/text';

const WARNING_SECONDS = 5 * 60;

/** Holds the ticking state, so that a tick renders nothing outside this component. */
export function Countdown({ deadline }: { deadline: string }) {
  const remainingSeconds = Math.ceil((Date.parse(deadline) - useServerNow(250)) / 1000);
  const isEndingSoon = remainingSeconds <= WARNING_SECONDS;
  const text = formatClock(remainingSeconds);

  useEffect(() => {
    if (isEndingSoon) {
      AccessibilityInfo.announceForAccessibility('Less than five minutes left');
    }
  }, [isEndingSoon]);

  return (
    <Row
      accessible
      role="timer"
      aria-label={`Time left: ${text}`}
      gap="xs"
      style={[styles.pill, isEndingSoon && styles.warning]}
    >
      <Icon icon={Timer} color="onDark" size={16} />
      <AppText variant="heading" color="onDark" isTabular maxFontSizeMultiplier={1.2}>
        {text}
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
