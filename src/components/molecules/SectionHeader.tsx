import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import type { Action } from '../atoms/Button';
import { Row } from '../atoms/Layout';
import { TextButton } from '../atoms/TextButton';

interface Props {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: Props) {
  return (
    <Row style={styles.header}>
      <AppText variant="heading" role="heading" isFlexible>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </Row>
  );
}

/** A SectionHeader as the first child of a Card, without the space that its touch target adds. */
export function CardHeader(props: Props) {
  return (
    <View style={styles.cardHeader}>
      <SectionHeader {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.sm },
  cardHeader: { marginTop: -spacing.sm },
});
