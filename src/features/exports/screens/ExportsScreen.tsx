import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeChips } from '../../../components/forms/DateRangeChips';
import { Screen } from '../../../components/layout/Screen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column } from '../../../components/layout/Stack';
import { ChoiceCard } from '../../../components/ui/ChoiceCard';
import type { IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/types';
import { formatDateRange, getPresetRange } from '../../../utils/dateRange';
import { ExportFooter } from '../components/ExportFooter';
import { JournalOptions } from '../components/JournalOptions';
import { SyncCoverageWarning } from '../components/SyncCoverageWarning';
import { useRangeExport } from '../hooks/useRangeExport';
import { REPORT_TYPES, type ReportType } from '../repository/exporters';
import { isJournalType, JOURNAL_TYPES } from '../rules/journalFormats';

const TYPE_ICONS: Record<ReportType, IconName> = {
  transactions: 'receipt-outline',
  daily: 'today-outline',
  monthly: 'calendar-outline',
};

export function ExportsScreen({ route }: ScreenProps<'Exports'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const rangeExport = useRangeExport(route.params?.range ?? getPresetRange('thisMonth', today));
  const { type, range, selectType, selectRange } = rangeExport;
  const isJournal = isJournalType(type);

  return (
    <Screen title={t('exports.title')} footer={<ExportFooter {...rangeExport} />}>
      <Column gap="sm">
        <SectionTitle title={t('exports.range')} />
        <DateRangeChips value={range} onChange={selectRange} />
        <Text variant="small" color="secondary">
          {formatDateRange(range, language, today)}
        </Text>
      </Column>
      <SyncCoverageWarning range={range} />
      <Column gap="sm" role="radiogroup" aria-label={t('exports.type')}>
        <SectionTitle title={t('exports.type')} />
        {REPORT_TYPES.map((option) => (
          <ChoiceCard
            key={option}
            icon={TYPE_ICONS[option]}
            title={t(`exports.types.${option}.title`)}
            description={t(`exports.types.${option}.description`)}
            isSelected={option === type}
            onSelect={() => selectType(option)}
          />
        ))}
        <ChoiceCard
          icon="calculator-outline"
          title={t('exports.types.journal.title')}
          description={t('exports.types.journal.description')}
          isSelected={isJournal}
          onSelect={() => selectType(isJournal ? type : JOURNAL_TYPES[0])}
        />
      </Column>
      {isJournal && <JournalOptions type={type} onSelectType={selectType} />}
      <Text variant="small" color="secondary">
        {t(isJournal ? 'exports.journalHint' : 'exports.contentsHint')}
      </Text>
    </Screen>
  );
}
