import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { ConnectionError } from '../../services/errors';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button, type Action } from '../atoms/Button';
import { Illustration } from '../atoms/Illustration';
import { Column } from '../atoms/Layout';

export interface EmptyStateProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title = 'Nothing yet', message, action }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.state}>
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
  action: { minWidth: 160 },
});
