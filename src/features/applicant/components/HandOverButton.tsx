import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import type { Language } from '../../../constants/languages';
import { useAction } from '../../../hooks/useAction';
import { useServices, useSettings } from '../../../providers/RuntimeContext';
import { getPinState } from '../repository/pinRepository';
import { PinSetupSheet } from './PinSetupSheet';

interface HandOverButtonProps {
  step: 'details' | 'consent';
  appraisalId: string;
  /** Defaults to the default applicant language. */
  language?: Language;
  /** Runs once a PIN exists. Returning false cancels the hand-over. */
  onBeforeHandOver?: () => Promise<boolean>;
}

/** Starts applicant mode, after staff have set a PIN if the device has none. */
export function HandOverButton({
  step,
  appraisalId,
  language,
  onBeforeHandOver,
}: HandOverButtonProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const defaultLanguage = useSettings((settings) => settings.defaultApplicantLanguage);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const [isPinSetupOpen, setIsPinSetupOpen] = useState(false);

  const handOver = useAction(async () => {
    const { credential } = await getPinState(services);
    setIsPinSetupOpen(!credential);
    if (!credential) return;
    if (onBeforeHandOver && !(await onBeforeHandOver())) return;
    await updateSettings({ applicantLock: { step, appraisalId, language: language ?? defaultLanguage } });
  });

  return (
    <>
      <Button
        label={t(`applicant.handOver.${step}`)}
        variant="secondary"
        icon="phone-portrait-outline"
        isLoading={handOver.isRunning}
        onPress={handOver.run}
      />
      {isPinSetupOpen && (
        <PinSetupSheet
          onSaved={() => {
            setIsPinSetupOpen(false);
            return handOver.run();
          }}
          onClose={() => setIsPinSetupOpen(false)}
        />
      )}
    </>
  );
}
