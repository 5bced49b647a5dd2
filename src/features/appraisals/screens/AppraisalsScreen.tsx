import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { NoResults } from '../../../components/ui/NoResults';
import { PagedList } from '../../../components/ui/PagedList';
import { SearchField } from '../../../components/ui/SearchField';
import { useToday } from '../../../hooks/useToday';
import { BackupReminder } from '../../backup/components/BackupReminder';
import { useShop } from '../../settings/hooks/useShop';
import { SyncTabScreen } from '../../sync/components/SyncTabScreen';
import { AppraisalListCard } from '../components/AppraisalListCard';
import { DailySummary } from '../components/DailySummary';
import { useAppraisalList } from '../hooks/useAppraisalList';
import { useAppraisalListActions } from '../hooks/useAppraisalListActions';
import {
  APPRAISAL_FILTERS,
  type AppraisalFilter,
  type AppraisalListRow,
} from '../repository/appraisalListRepository';

export function AppraisalsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const shop = useShop();
  const [filter, setFilter] = useState<AppraisalFilter>('open');
  const [searchQuery, setSearchQuery] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const list = useAppraisalList({ filter, searchQuery });
  const { startAppraisal, openAppraisal, confirmDeletion } = useAppraisalListActions();
  const isSearching = searchQuery.trim() !== '';
  const hasFloatingButton = Boolean(list.error) || Boolean(list.data?.length);
  const sectionTitleKey =
    filter === 'open' ? 'appraisals.waitingSection' : (`terms.appraisalStatus.${filter}` as const);

  function renderRow(row: AppraisalListRow, previousRow: AppraisalListRow | undefined): ReactElement {
    const isInProgress = row.status === 'converted';
    const isSectionStart = !previousRow || isInProgress !== (previousRow.status === 'converted');
    return (
      <>
        {isSectionStart && (
          <SectionTitle
            title={t(isInProgress ? 'terms.appraisalStatus.converted' : sectionTitleKey)}
            trailing={
              !isInProgress && (
                <Button
                  isCompact
                  variant="link"
                  label={t(isEditing ? 'common.done' : 'common.edit')}
                  onPress={() => setIsEditing(!isEditing)}
                />
              )
            }
          />
        )}
        <AppraisalListCard
          row={row}
          today={today}
          isEditing={isEditing}
          onOpen={() => openAppraisal(row)}
          onDelete={() => confirmDeletion(row)}
        />
      </>
    );
  }

  function renderEmptyState(): ReactElement {
    if (isSearching) return <NoResults />;
    const newButton = <Button label={t('appraisals.new')} icon="add" onPress={startAppraisal} />;
    if (filter !== 'open') {
      return (
        <EmptyState
          icon="funnel-outline"
          tone="neutral"
          title={t('appraisals.emptyFilter.title')}
          message={t('appraisals.emptyFilter.message')}
        >
          {newButton}
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="pricetags-outline"
        title={t('appraisals.empty.title')}
        message={t('appraisals.empty.message')}
      >
        {newButton}
      </EmptyState>
    );
  }

  return (
    <SyncTabScreen
      title={t('common.tabs.appraisals')}
      overline={shop.data?.name}
      summary={<DailySummary today={today} />}
      controls={
        <>
          <BackupReminder />
          <SearchField label={t('appraisals.search')} value={searchQuery} onChangeText={setSearchQuery} />
          <ChipGroup
            isScrollable
            options={APPRAISAL_FILTERS.map((value) => ({
              value,
              label: t(value === 'open' ? 'appraisals.open' : `terms.appraisalStatus.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList query={list} renderRow={renderRow} emptyState={renderEmptyState()} />
      {hasFloatingButton && <FloatingButton label={t('appraisals.new')} onPress={startAppraisal} />}
    </SyncTabScreen>
  );
}
