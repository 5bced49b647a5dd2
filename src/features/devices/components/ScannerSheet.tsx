import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components/forms/Field';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { useServices } from '../../../providers/RuntimeContext';
import { parsePairingLink, type PairingLink } from '../rules/pairingLink';

interface ScannerSheetProps {
  onScan: (link: PairingLink) => void;
  onClose: () => void;
}

export function ScannerSheet({ onScan, onClose }: ScannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { views, haptics } = useServices();
  const [isUnrecognized, setIsUnrecognized] = useState(false);

  function handleScan(text: string): void {
    const link = parsePairingLink(text);
    haptics.notify(link ? 'success' : 'error');
    if (link) onScan(link);
    else setIsUnrecognized(true);
  }

  return (
    <BottomSheet title={t('join.scan')} onClose={onClose}>
      <views.CodeScanner onScan={handleScan} />
      <FieldMessage
        error={isUnrecognized ? t('join.scanner.unrecognized') : null}
        hint={t('join.scanner.hint')}
      />
    </BottomSheet>
  );
}
