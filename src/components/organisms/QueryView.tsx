import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { useConnectionStatus } from '../../context/ConnectionContext';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Layout';
import { Skeleton, type SkeletonShape } from '../atoms/Skeleton';
import { TextButton } from '../atoms/TextButton';
import { ErrorState } from '../molecules/EmptyState';
import { Notice } from '../molecules/Notice';

export function StaleDataNotice({ onRetry }: { onRetry(): unknown }) {
  // ConnectionBanner already shows the cause as a warning.
  if (useConnectionStatus() !== 'online') {
    return (
      <Row style={styles.offlineRow}>
        <AppText variant="caption" color="textSecondary" isFlexible>
          This may be out of date.
        </AppText>
        <TextButton label="Retry" onPress={onRetry} />
      </Row>
    );
  }
  return (
    <Notice
      title="Couldn’t refresh."
      message="This may be out of date."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface PlaceholderProps {
  error: unknown;
  onRetry(): unknown;
  skeleton?: SkeletonShape;
  itemCount?: number;
}

/** A failed load of one section, on a screen whose other sections still show. */
function LoadErrorNotice({
  title,
  error,
  onRetry,
}: Pick<PlaceholderProps, 'error' | 'onRetry'> & { title: string }) {
  return (
    <Notice
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

/** What a query without data shows: its error with a retry, or else a skeleton. */
export function QueryPlaceholder({ error, onRetry, skeleton, itemCount }: PlaceholderProps) {
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <Skeleton shape={skeleton} itemCount={itemCount} />
  );
}

/** QueryPlaceholder for one section of a screen. */
export function SectionPlaceholder({
  errorTitle,
  error,
  onRetry,
  skeleton = 'rows',
  itemCount = 1,
}: PlaceholderProps & { errorTitle: string }) {
  return error ? (
    <LoadErrorNotice title={errorTitle} error={error} onRetry={onRetry} />
  ) : (
    <Skeleton shape={skeleton} itemCount={itemCount} />
  );
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  skeleton?: SkeletonShape;
  children(data: Data): ReactNode;
}

/** Shows a query as a skeleton, an error with a retry, or its data. */
export function QueryView<Data>({ query, skeleton = 'detail', children }: Props<Data>) {
  if (query.data === undefined) {
    return <QueryPlaceholder error={query.error} onRetry={query.refetch} skeleton={skeleton} />;
  }
  return (
    <>
      {query.error && <StaleDataNotice onRetry={query.refetch} />}
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({ offlineRow: { marginVertical: -spacing.md } });
