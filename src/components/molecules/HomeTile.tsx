import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { IconTile } from '../atoms/IconTile';
import { Column, Row } from '../atoms/Layout';

export interface HomeTileProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  caption: string;
  onPress(): unknown;
}

/** A longer title, such as a seven-digit amount, needs the width of the icon. */
const MAX_TITLE_LENGTH_WITH_ICON = 9;

/** A small card on a home screen. Tiles in one Row share its width equally. */
export function HomeTile({ icon, tone, title, caption, onPress }: HomeTileProps) {
  const hasIcon = title.length * useWindowDimensions().fontScale <= MAX_TITLE_LENGTH_WITH_ICON;
  return (
    <Card padding="md" style={styles.tile} onPress={onPress}>
      <Row>
        {hasIcon && <IconTile icon={icon} tone={tone} />}
        <Column gap="xxs" isFlexible>
          <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit isTabular>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, justifyContent: 'center' } });
