import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Glyph }: BadgeProps) {
  const { fill, text } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {Glyph && <Glyph color={text} size={13} />}
      <AppText variant="badge" numberOfLines={1} style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
