import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelButton } from '../../../components/layout/HeaderPanel';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { NoResults } from '../../../components/ui/NoResults';
import { PagedList } from '../../../components/ui/PagedList';
import { SearchField } from '../../../components/ui/SearchField';
import { CATEGORIES } from '../../../constants/enums';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../utils/formatDate';
import { getMonth } from '../../../utils/japanTime';
import { SyncTabScreen } from '../../sync/components/SyncTabScreen';
import { ExcessDisposalBanner } from '../components/ExcessDisposalBanner';
import { LedgerEntryCard } from '../components/LedgerEntryCard';
import { LedgerSummary } from '../components/LedgerSummary';
import { useLedgerEntries } from '../hooks/useLedger';
import type { LedgerCriteria, LedgerListItem } from '../repository/ledgerRepository';

type LedgerFilter = LedgerCriteria['category'] | 'undisposed';

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const currentMonth = getMonth(useToday());
  // Null follows the current month, also across a month boundary.
  const [pastMonth, setPastMonth] = useState<string | null>(null);
  const [filter, setFilter] = useState<LedgerFilter>('all');
  const [searchQuery, setSearchQuery] = useState('');
  const isSearching = searchQuery.trim() !== '';
  const isUndisposedOnly = filter === 'undisposed';
  const criteria: LedgerCriteria = {
    month: isSearching || isUndisposedOnly ? null : (pastMonth ?? currentMonth),
    category: isUndisposedOnly ? 'all' : filter,
    searchQuery,
    isUndisposedOnly,
  };
  const entries = useLedgerEntries(criteria);
  const filterOptions: ChipOption<LedgerFilter>[] = [
    { value: 'all', label: t('common.all') },
    { value: 'undisposed', label: t('ledger.undisposed.filter') },
    ...CATEGORIES.map((value) => ({ value, label: t(`terms.category.${value}`) })),
  ];

  function renderEntry(entry: LedgerListItem, previousEntry: LedgerListItem | undefined): ReactElement {
    return (
      <>
        {entry.date !== previousEntry?.date && (
          <SectionTitle title={formatDate(entry.date, language, criteria.month ? 'weekday' : 'full')} />
        )}
        <LedgerEntryCard
          entry={entry}
          onPress={() => navigation.navigate('LedgerEntry', { ledgerEntryId: entry.id })}
        />
      </>
    );
  }

  return (
    <SyncTabScreen
      title={t('ledger.title')}
      actions={
        <PanelButton
          icon="print-outline"
          label={t('common.print')}
          onPress={() => navigation.navigate('LedgerPrint', { criteria })}
        />
      }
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
          <ChipGroup isScrollable options={filterOptions} value={filter} onChange={setFilter} />
          {isParent && <ExcessDisposalBanner />}
        </>
      }
    >
      {/* The key resets the scroll offset when the month or filter changes. */}
      <PagedList
        key={`${criteria.month}-${filter}`}
        query={entries}
        renderRow={renderEntry}
        emptyState={
          isSearching || criteria.category !== 'all' ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={isUndisposedOnly ? 'cube-outline' : 'book-outline'}
              title={t(isUndisposedOnly ? 'ledger.undisposed.title' : 'ledger.empty.title')}
              message={t(isUndisposedOnly ? 'ledger.undisposed.message' : 'ledger.empty.message')}
            />
          )
        }
      />
    </SyncTabScreen>
  );
}
