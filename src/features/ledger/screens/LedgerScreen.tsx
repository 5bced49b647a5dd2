import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { NoResults } from '../../../components/ui/NoResults';
import { PagedList } from '../../../components/ui/PagedList';
import { SearchField } from '../../../components/ui/SearchField';
import { CATEGORIES } from '../../../constants/enums';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import type { LedgerEntry } from '../../../types/records';
import { formatDate } from '../../../utils/formatDate';
import { getMonth } from '../../../utils/japanTime';
import { SyncTabScreen } from '../../sync/components/SyncTabScreen';
import { LedgerEntryCard } from '../components/LedgerEntryCard';
import { LedgerSummary } from '../components/LedgerSummary';
import { useLedgerEntries } from '../hooks/useLedger';
import type { LedgerCriteria } from '../repository/ledgerRepository';

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const currentMonth = getMonth(useToday());
  // Null follows the current month, also across a month boundary.
  const [pastMonth, setPastMonth] = useState<string | null>(null);
  const [category, setCategory] = useState<LedgerCriteria['category']>('all');
  const [searchQuery, setSearchQuery] = useState('');
  const isSearching = searchQuery.trim() !== '';
  const criteria = { month: isSearching ? null : (pastMonth ?? currentMonth), category, searchQuery };
  const entries = useLedgerEntries(criteria);
  const categoryOptions: ChipOption<typeof category>[] = [
    { value: 'all', label: t('common.all') },
    ...CATEGORIES.map((value) => ({ value, label: t(`terms.category.${value}`) })),
  ];

  function renderEntry(entry: LedgerEntry, previousEntry: LedgerEntry | undefined): ReactElement {
    return (
      <>
        {entry.date !== previousEntry?.date && (
          <SectionTitle title={formatDate(entry.date, language, isSearching ? 'full' : 'weekday')} />
        )}
        <LedgerEntryCard
          entry={entry}
          onPress={() => navigation.navigate('TransactionDetail', { transactionId: entry.transactionId })}
        />
      </>
    );
  }

  return (
    <SyncTabScreen
      title={t('ledger.title')}
      summary={
        <LedgerSummary
          criteria={criteria}
          currentMonth={currentMonth}
          onMonthChange={(month) => setPastMonth(month < currentMonth ? month : null)}
        />
      }
      controls={
        <>
          <SearchField label={t('ledger.search')} value={searchQuery} onChangeText={setSearchQuery} />
          <ChipGroup isScrollable options={categoryOptions} value={category} onChange={setCategory} />
        </>
      }
    >
      {/* The key resets the scroll offset when the month or category changes. */}
      <PagedList
        key={`${criteria.month}-${category}`}
        query={entries}
        renderRow={renderEntry}
        emptyState={
          isSearching || category !== 'all' ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="book-outline"
              title={t('ledger.empty.title')}
              message={t('ledger.empty.message')}
            />
          )
        }
      />
    </SyncTabScreen>
  );
}
