import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Layout';

export interface Stat {
  label: string;
  value: string | number;
  /** Small text after the value, such as "of 58". */
  suffix?: string;
}

export function StatRow({ stats, isOnDark }: { stats: Stat[]; isOnDark?: boolean }) {
  const secondaryColor = isOnDark ? 'onDarkSecondary' : 'textSecondary';
  return (
    <Row gap="xs" align="flex-start">
      {stats.map(({ label, value, suffix }) => (
        <Column key={label} accessible gap="xxs" isFlexible>
          <AppText variant="title" color={isOnDark ? 'onDark' : 'text'} align="center">
            {value}
            {suffix ? (
              <AppText variant="caption" color={secondaryColor}>{` ${suffix}`}</AppText>
            ) : null}
          </AppText>
          <AppText
            variant="caption"
            color={secondaryColor}
            align="center"
            // With at most one line per word, a long word shrinks instead of breaking.
            numberOfLines={label.split(' ').length}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
