import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { describeError } from '../../../utils/describeError';
import type { RangeExport } from '../hooks/useRangeExport';
import { isJournalType } from '../rules/journalFormats';

/** The row count and total of the file, or the reason that it cannot be shared, above the share button. */
export function ExportFooter({ type, summary, share, progress }: RangeExport): ReactElement {
  const { t } = useTranslation();
  const { data, error } = summary;

  if (error) {
    return (
      <Banner
        tone="error"
        title={t('common.loadFailed')}
        message={describeError(error, t)}
        action={{ label: t('common.retry'), onPress: summary.refetch }}
      />
    );
  }
  if (data?.rowCount === 0) {
    return (
      <Banner
        tone="neutral"
        icon="file-tray-outline"
        title={t('exports.empty')}
        message={t('exports.emptyHint')}
      />
    );
  }
  return (
    <Column gap="md">
      {share.errorMessage && <Banner tone="error" title={t('exports.failed')} message={share.errorMessage} />}
      <Row justify="space-between" isWrapping aria-live="polite">
        <Text variant="bodyStrong" color="secondary">
          {isJournalType(type) && `${t(`exports.products.${type}`)} · `}
          {data ? t('exports.rowCount', { count: data.rowCount }) : t('common.loading')}
        </Text>
        {data && <Amount value={data.total} variant="largeAmount" testID="export-total" />}
      </Row>
      {share.isRunning && <ProgressBar label={t('exports.progress')} fraction={progress} />}
      <Button
        label={t(share.errorMessage ? 'common.retry' : 'exports.share')}
        icon={share.errorMessage ? 'refresh' : 'share-outline'}
        isLoading={share.isRunning}
        isDisabled={!data || summary.isPlaceholderData}
        onPress={share.run}
      />
    </Column>
  );
}
