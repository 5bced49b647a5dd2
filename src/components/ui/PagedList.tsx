import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { PagedQuery } from '../../hooks/useDatabaseQuery';
import { QueryFallback } from './QueryFallback';

const FLOATING_BUTTON_CLEARANCE = 80;

interface PagedListProps<Row> {
  query: PagedQuery<Row>;
  /** `previousRow` lets a row start a new group with a heading. */
  renderRow: (row: Row, previousRow: Row | undefined) => ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement;
}

/** A virtualized list with its loading, error and empty states. */
export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
}: PagedListProps<Row>): ReactElement {
  const rows = query.error ? undefined : query.data;
  if (!rows?.length) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder} keyboardShouldPersistTaps="handled">
        {header && <View style={styles.header}>{header}</View>}
        {rows ? emptyState : <QueryFallback query={query} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rows}
      ListHeaderComponent={header && <View style={[styles.row, styles.header]}>{header}</View>}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, rows[index - 1])}</View>}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { paddingVertical: spacing.md },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
