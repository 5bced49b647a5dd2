import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { PinEntryForm } from './PinEntryForm';
import { PinRecovery } from './PinRecovery';
import { PinSetupForm } from './PinSetupForm';

interface PinPromptSheetProps {
  /** Explains, above the digit boxes, what the PIN is needed for. */
  children: ReactNode;
  /** Called after the correct PIN. A rejection is shown in the sheet. */
  onVerified: () => unknown;
  /** Called instead of `onVerified` after staff have replaced a forgotten PIN. */
  onReset: () => unknown;
  onClose: () => unknown;
}

export function PinPromptSheet({
  children,
  onVerified,
  onReset,
  onClose,
}: PinPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'entry' | 'recovery' | 'setup'>('entry');
  return (
    <BottomSheet title={t(stage === 'entry' ? 'pin.promptTitle' : 'pin.reset.title')} onClose={onClose}>
      {stage === 'entry' && (
        <>
          {children}
          <PinEntryForm onVerified={onVerified} />
          <Button label={t('pin.forgot')} variant="link" onPress={() => setStage('recovery')} />
        </>
      )}
      {stage === 'recovery' && (
        <>
          <PinRecovery onAuthorized={() => setStage('setup')} />
          <Button label={t('common.back')} variant="secondary" onPress={() => setStage('entry')} />
        </>
      )}
      {stage === 'setup' && <PinSetupForm onSaved={onReset} />}
    </BottomSheet>
  );
}
