import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column } from '../../../components/layout/Stack';
import { ChoiceCard } from '../../../components/ui/ChoiceCard';
import type { IconName } from '../../../components/ui/Icon';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/formatDate';
import type { LedgerOutput, OutputAttempt } from '../hooks/useLedgerOutput';
import { describeCounts, type LedgerFile } from '../rules/ledgerFile';

const STATUS_ICONS: Record<OutputAttempt['status'], IconName> = {
  running: 'hourglass-outline',
  done: 'checkmark-done-outline',
  failed: 'alert-circle-outline',
};

interface LedgerFileListProps {
  files: readonly LedgerFile[];
  output: LedgerOutput;
}

/** The months of a long range, each with the state of its last output. */
export function LedgerFileList({ files, output }: LedgerFileListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Column role="radiogroup" aria-label={t('ledgerPrint.months')}>
      <SectionTitle title={t('ledgerPrint.months')} />
      {files.map((file) => {
        const attempt = output.getLastAttempt(file);
        const state =
          attempt && t(`ledgerPrint.state.${attempt.status === 'done' ? attempt.method : attempt.status}`);
        return (
          <ChoiceCard
            key={file.month}
            icon={attempt ? STATUS_ICONS[attempt.status] : 'document-text-outline'}
            title={formatDate(file.month, language, 'month')}
            description={[describeCounts(file, t), state].filter(Boolean).join(' · ')}
            isSelected={file === output.selectedFile}
            onSelect={() => output.selectFile(file)}
          />
        );
      })}
    </Column>
  );
}
