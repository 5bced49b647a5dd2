import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeChips } from '../../../components/forms/DateRangeChips';
import { Screen } from '../../../components/layout/Screen';
import { Column } from '../../../components/layout/Stack';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/types';
import { formatDateRange } from '../../../utils/dateRange';
import { getMonthRange } from '../../../utils/japanTime';
import { SyncCoverageWarning } from '../../exports/components/SyncCoverageWarning';
import { LedgerFileList } from '../components/LedgerFileList';
import { LedgerPrintFooter } from '../components/LedgerPrintFooter';
import { LedgerPrintPreview } from '../components/LedgerPrintPreview';
import { useLedgerOutput } from '../hooks/useLedgerOutput';
import { useLedgerFiles } from '../hooks/useLedgerPrint';
import { describeCounts, describeFilter, sumCounts } from '../rules/ledgerFile';

export function LedgerPrintScreen({ route }: ScreenProps<'LedgerPrint'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { criteria } = route.params;
  // Null covers all dates, as the Ledger tab's search does.
  const [range, setRange] = useState(criteria.month === null ? null : getMonthRange(criteria.month));
  const query = useLedgerFiles(criteria, range);
  const files = query.data ?? [];
  const output = useLedgerOutput(files);
  const file = query.error ? undefined : output.selectedFile;
  const displayedRange = range ?? { from: files[0]?.range.from ?? today, to: today };
  const filter = describeFilter(criteria, t);

  return (
    <Screen
      title={t('ledgerPrint.title')}
      footer={
        file && (
          <LedgerPrintFooter file={file} files={files} output={output} isDisabled={query.isPlaceholderData} />
        )
      }
    >
      <DateRangeChips value={displayedRange} onChange={setRange} />
      <Card>
        <Column gap="xs" aria-live="polite">
          <Text variant="label" color="secondary">
            {formatDateRange(displayedRange, language, today)}
          </Text>
          {query.data && (
            <Text variant="header" color="title">
              {describeCounts(sumCounts(files), t)}
            </Text>
          )}
          {filter !== '' && (
            <Text variant="small" color="secondary">
              {filter}
            </Text>
          )}
        </Column>
      </Card>
      <SyncCoverageWarning range={displayedRange} />
      {(!query.data || query.error) && <QueryFallback query={query} />}
      {query.isSuccess && !file && (
        <EmptyState
          icon="book-outline"
          title={t('ledgerPrint.empty.title')}
          message={t('ledgerPrint.empty.message')}
        />
      )}
      {file && <LedgerPrintPreview file={file} />}
      {file && files.length > 1 && <LedgerFileList files={files} output={output} />}
    </Screen>
  );
}
