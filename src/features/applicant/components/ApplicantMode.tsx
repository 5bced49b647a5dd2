import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { ConfirmProvider } from '../../../providers/ConfirmProvider';
import { LanguageProvider } from '../../../providers/LanguageProvider';
import { useServices, useSettings } from '../../../providers/RuntimeContext';
import { ToastProvider } from '../../../providers/ToastProvider';
import type { ApplicantLock } from '../../../store/settingsStore';
import { useHardwareBackBlocker } from '../hooks/useHardwareBackBlocker';
import { saveFormDraft } from '../repository/formDraftRepository';
import { ApplicantHeader } from './ApplicantHeader';
import { ConsentStep } from './ConsentStep';
import { DetailsStep, type DetailsDraft } from './DetailsStep';
import { FinishedStep } from './FinishedStep';
import { PinPromptSheet } from './PinPromptSheet';

/** The current step in the seller's language, and the PIN prompt in the staff language. */
export function ApplicantMode({ lock }: { lock: ApplicantLock }): ReactElement {
  const { step, appraisalId, language } = lock;
  const { t } = useTranslation();
  const services = useServices();
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const draftRef = useRef<DetailsDraft>(null);
  const [prompt, setPrompt] = useState<{ isDraftUnnamed: boolean } | null>(null);
  const draftSave = useAction(async () => {
    await draftRef.current?.save();
    await saveFormDraft(services, null);
  });

  useHardwareBackBlocker();
  useEffect(() => Keyboard.dismiss(), [step]);

  function openPrompt(): void {
    setPrompt({ isDraftUnnamed: draftRef.current?.isUnnamed() ?? false });
  }

  function finishStep(): Promise<void> {
    return updateSettings({ applicantLock: { ...lock, step: 'finished' } });
  }

  /** A draft that fails to save shows an error toast, and does not keep staff locked out. */
  async function releaseLock(): Promise<void> {
    await draftSave.run();
    await updateSettings({ applicantLock: null });
  }

  const header = <ApplicantHeader lock={lock} onStaffPress={openPrompt} />;
  return (
    <>
      <LanguageProvider language={language}>
        <ToastProvider>
          <ConfirmProvider>
            {step === 'details' && (
              <DetailsStep
                appraisalId={appraisalId}
                header={header}
                draftRef={draftRef}
                onSaved={finishStep}
              />
            )}
            {step === 'consent' && (
              <ConsentStep appraisalId={appraisalId} header={header} onConsented={finishStep} />
            )}
            {step === 'finished' && <FinishedStep header={header} />}
          </ConfirmProvider>
        </ToastProvider>
      </LanguageProvider>
      {prompt && (
        <PinPromptSheet onVerified={releaseLock} onReset={releaseLock} onClose={() => setPrompt(null)}>
          <Text color="secondary">{t('applicant.unlockMessage')}</Text>
          {prompt.isDraftUnnamed && <Banner tone="warning" message={t('applicant.unnamedDraft')} />}
        </PinPromptSheet>
      )}
    </>
  );
}
