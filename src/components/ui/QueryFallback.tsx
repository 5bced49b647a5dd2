import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { describeError } from '../../utils/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** Stands in for a query that has no data: a spinner, or its error with Retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.title}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={describeError(query.error, t)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
