import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeChips } from '../../../components/forms/DateRangeChips';
import { PanelButton } from '../../../components/layout/HeaderPanel';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Amount } from '../../../components/ui/Amount';
import { Banner } from '../../../components/ui/Banner';
import { EmptyState } from '../../../components/ui/EmptyState';
import { NoResults } from '../../../components/ui/NoResults';
import { PagedList } from '../../../components/ui/PagedList';
import { SearchField } from '../../../components/ui/SearchField';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import { isInSameYear } from '../../../utils/dateRange';
import { formatDate } from '../../../utils/formatDate';
import { SyncTabScreen } from '../../sync/components/SyncTabScreen';
import { HistorySummary } from '../components/HistorySummary';
import { PurchaseCard } from '../components/PurchaseCard';
import { useHistory, useHistoryRange, useHistorySummary } from '../hooks/useHistory';
import type { PurchaseListItem } from '../repository/historyRepository';

export function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const today = useToday();
  const [range, setRange] = useHistoryRange(today);
  const [searchQuery, setSearchQuery] = useState('');
  const isSearching = searchQuery.trim() !== '';
  const criteria = { range: isSearching ? null : range, searchQuery };
  const history = useHistory(criteria);
  const summaryQuery = useHistorySummary(criteria);
  const summary = summaryQuery.error ? undefined : summaryQuery.data;

  function renderPurchase(purchase: PurchaseListItem, previousPurchase?: PurchaseListItem): ReactElement {
    const date = purchase.completedDate;
    const getDayTotal = (): number => summary?.dailyTotals.find((day) => day.date === date)?.total ?? 0;
    return (
      <>
        {date !== previousPurchase?.completedDate && (
          <SectionTitle
            title={formatDate(date, language, isInSameYear(date, today) ? 'weekday' : 'full')}
            trailing={
              summary && (
                <Amount
                  value={getDayTotal()}
                  variant="bodyStrong"
                  color="secondary"
                  testID={`day-total-${date}`}
                />
              )
            }
          />
        )}
        <PurchaseCard purchase={purchase} isDateHidden />
      </>
    );
  }

  return (
    <SyncTabScreen
      title={t('common.tabs.transactions')}
      actions={
        <PanelButton
          icon="share-outline"
          label={t('transactions.export')}
          onPress={() => navigation.navigate('Exports', { range })}
        />
      }
      summary={
        <HistorySummary
          range={criteria.range}
          summary={summary}
          hasFailed={summaryQuery.isError}
          today={today}
        />
      }
      controls={
        <>
          <SearchField label={t('transactions.search')} value={searchQuery} onChangeText={setSearchQuery} />
          {isSearching ? (
            <Banner tone="info" icon="calendar-outline" message={t('transactions.searchScope')} />
          ) : (
            <DateRangeChips isScrollable value={range} onChange={setRange} />
          )}
        </>
      }
    >
      {/* The key resets the scroll offset when the range changes. */}
      <PagedList
        key={JSON.stringify(criteria.range)}
        query={{
          ...history,
          error: history.error ?? summaryQuery.error,
          refetch: () => Promise.all([history.refetch(), summaryQuery.refetch()]),
        }}
        renderRow={renderPurchase}
        emptyState={
          isSearching ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t('transactions.empty.title')}
              message={t('transactions.empty.message')}
            />
          )
        }
      />
    </SyncTabScreen>
  );
}
