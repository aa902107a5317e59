import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Divider } from '../atoms/Layout';
import { Touchable } from '../atoms/Touchable';
import { TitleBlock } from './TitleBlock';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?(): unknown;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, onPress }: ListRowProps) {
  const chevron = onPress && <Icon icon={ChevronRight} color="textSecondary" />;
  const content = (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <TitleBlock title={title} caption={subtitle} numberOfLines={2} />
      {trailing === undefined ? chevron : trailing}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A card of one or more rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card gap="none" padding="none">
      <View style={styles.group}>
        {(Children.toArray(children) as ReactElement[]).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  group: { paddingHorizontal: spacing.md },
});
