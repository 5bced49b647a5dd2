import { useState, type ReactElement } from 'react';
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
import { SyncCoverageWarning } from '../components/SyncCoverageWarning';
import { useRangeExport } from '../hooks/useRangeExport';
import { EXPORT_TYPES, type ExportType } from '../repository/exporters';

const TYPE_ICONS: Record<ExportType, IconName> = {
  transactions: 'receipt-outline',
  daily: 'today-outline',
  monthly: 'calendar-outline',
};

export function ExportsScreen({ route }: ScreenProps<'Exports'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [type, setType] = useState<ExportType>('transactions');
  const [range, setRange] = useState(() => route.params?.range ?? getPresetRange('thisMonth', today));
  const rangeExport = useRangeExport(type, range);

  return (
    <Screen title={t('exports.title')} footer={<ExportFooter {...rangeExport} />}>
      <Column gap="sm">
        <SectionTitle title={t('exports.range')} />
        <DateRangeChips value={range} onChange={setRange} />
        <Text variant="small" color="secondary">
          {formatDateRange(range, language, today)}
        </Text>
      </Column>
      <SyncCoverageWarning range={range} />
      <Column gap="sm" role="radiogroup" aria-label={t('exports.type')}>
        <SectionTitle title={t('exports.type')} />
        {EXPORT_TYPES.map((option) => (
          <ChoiceCard
            key={option}
            icon={TYPE_ICONS[option]}
            title={t(`exports.types.${option}.title`)}
            description={t(`exports.types.${option}.description`)}
            isSelected={option === type}
            onSelect={() => setType(option)}
          />
        ))}
      </Column>
      <Text variant="small" color="secondary">
        {t('exports.contentsHint')}
      </Text>
    </Screen>
  );
}
