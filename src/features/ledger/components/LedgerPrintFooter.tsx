import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/formatDate';
import type { LedgerOutput, OutputMethod } from '../hooks/useLedgerOutput';
import type { LedgerFile } from '../rules/ledgerFile';

interface LedgerPrintFooterProps {
  /** The file that the buttons output. */
  file: LedgerFile;
  files: readonly LedgerFile[];
  output: LedgerOutput;
  isDisabled: boolean;
}

export function LedgerPrintFooter({ file, files, output, isDisabled }: LedgerPrintFooterProps): ReactElement {
  const { t } = useTranslation();
  const month = formatDate(file.month, useLanguage(), 'month');
  const attempt = output.getLastAttempt(file);
  const doneCount = files.filter((other) => output.getLastAttempt(other)?.status === 'done').length;
  const progress = t('ledgerPrint.progress', { doneCount, monthCount: files.length });

  function getButtonProps(method: OutputMethod): Omit<ButtonProps, 'label'> {
    const isLoading = attempt?.status === 'running' && attempt.method === method;
    return {
      isLoading,
      isDisabled: isDisabled || (output.isRunning && !isLoading),
      onPress: () => output.outputFile(file, method),
    };
  }

  const shareButtonProps = { variant: 'secondary', isCompact: true, style: styles.shareButton } as const;
  return (
    <Column>
      {attempt?.status === 'failed' && output.errorMessage && (
        <Banner
          tone="error"
          title={t(`ledgerPrint.failure.${attempt.method}`, { month })}
          message={output.errorMessage}
          action={{ label: t('common.retry'), onPress: () => output.outputFile(file, attempt.method) }}
        />
      )}
      {files.length > 1 && (
        <>
          <Row justify="space-between" isWrapping aria-live="polite">
            <Text variant="bodyStrong">{month}</Text>
            <Text variant="label" color="secondary">
              {progress}
            </Text>
          </Row>
          <ProgressBar label={progress} fraction={doneCount / files.length} />
        </>
      )}
      <Row align="stretch">
        <Button {...shareButtonProps} {...getButtonProps('pdf')} label={t('ledgerPrint.sharePdf')} />
        <Button {...shareButtonProps} {...getButtonProps('csv')} label={t('ledgerPrint.shareCsv')} />
      </Row>
      <Button {...getButtonProps('print')} label={t('common.print')} icon="print-outline" />
    </Column>
  );
}

const styles = StyleSheet.create({ shareButton: { flex: 1 } });
