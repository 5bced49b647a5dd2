import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { PinSetupForm } from './PinSetupForm';

interface PinSetupSheetProps {
  onSaved: () => unknown;
  onClose: () => unknown;
}

/** Replaces any existing PIN without asking for it, so show `PinPromptSheet` first where one exists. */
export function PinSetupSheet({ onSaved, onClose }: PinSetupSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('pin.setup.title')} onClose={onClose}>
      <PinSetupForm onSaved={onSaved} />
    </BottomSheet>
  );
}
