import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { ConnectionError } from '../../services/errors';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button, type Action } from '../atoms/Button';
import { Illustration } from '../atoms/Illustration';
import { Column } from '../atoms/Layout';

/** On a shorter window, full padding would push the action under the tab bar. */
const MIN_HEIGHT_WITH_FULL_PADDING = 700;

export interface EmptyStateProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title = 'Nothing yet', message, action }: EmptyStateProps) {
  const isShort = useWindowDimensions().height < MIN_HEIGHT_WITH_FULL_PADDING;
  return (
    <Column gap="lg" align="center" style={[styles.state, isShort && styles.shortState]}>
      <Illustration icon={icon} />
      <Column gap="xs">
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

export function NoMatchesState() {
  return <EmptyState icon={Search} title="No matches" message="Try another search or filter." />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  return (
    <EmptyState
      icon={error instanceof ConnectionError ? CloudOff : TriangleAlert}
      title="Couldn’t load this"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  shortState: { paddingVertical: spacing.md },
  action: { minWidth: 160 },
});
