import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import type { Action } from '../atoms/Button';
import { Row } from '../atoms/Layout';
import { TextButton } from '../atoms/TextButton';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <Row style={styles.header}>
      <AppText variant="heading" role="heading" isFlexible>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
