import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Layout';

const MAX_COLUMN_HEIGHT = 96;
const MIN_COLUMN_HEIGHT = 3;

export interface ChartColumn {
  label: string;
  value: number;
  color: ColorName;
  accessibilityLabel: string;
}

/** Vertical bars with short labels, for a distribution. */
export function ColumnChart({ columns }: { columns: readonly ChartColumn[] }) {
  const maxValue = Math.max(1, ...columns.map(column => column.value));
  return (
    <Row gap="xs" align="flex-end">
      {columns.map(({ label, value, color, accessibilityLabel }) => {
        const height = Math.max((value / maxValue) * MAX_COLUMN_HEIGHT, MIN_COLUMN_HEIGHT);
        const backgroundColor = colors[value > 0 ? color : 'border'];
        return (
          <Column
            key={label}
            accessible
            role="img"
            aria-label={accessibilityLabel}
            gap="xs"
            isFlexible
          >
            {value > 0 && (
              <AppText variant="badge" align="center" allowFontScaling={false} style={styles.text}>
                {value}
              </AppText>
            )}
            <View style={[styles.bar, { height, backgroundColor }]} />
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
              style={styles.text}
            >
              {label}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
  // A four-digit value is wider than its column.
  text: { marginHorizontal: -spacing.sm },
});
