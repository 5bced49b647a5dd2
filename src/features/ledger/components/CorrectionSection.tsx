import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { Text } from '../../../components/ui/Text';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { useLanguage } from '../../../hooks/useLanguage';
import type { LedgerCorrection } from '../../../types/records';
import { formatDateTime } from '../../../utils/formatDate';
import { DetailSection } from '../../transactions/components/DetailSection';
import { CorrectionButton } from './CorrectionButton';

interface CorrectionSectionProps {
  ledgerEntryId: string;
  corrections: LedgerCorrection[];
}

export function CorrectionSection({ ledgerEntryId, corrections }: CorrectionSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isParent = useIsParent();
  return (
    <DetailSection title={t('ledgerEntry.corrections')}>
      {corrections.map(({ id, text, createdAt }) => (
        <Column key={id} gap="none">
          <Text variant="caption" color="muted">
            {formatDateTime(createdAt, language)}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
      {corrections.length === 0 && (
        <Text variant="small" color="secondary">
          {t('ledgerEntry.noCorrections')}
        </Text>
      )}
      {isParent && <CorrectionButton ledgerEntryId={ledgerEntryId} />}
    </DetailSection>
  );
}
