import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderPanel, PanelButton } from '../../../components/layout/HeaderPanel';
import { LanguageChips } from '../../../components/ui/LanguageChips';
import type { Language } from '../../../constants/languages';
import { useAction } from '../../../hooks/useAction';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { LanguageProvider } from '../../../providers/LanguageProvider';
import { useSettings } from '../../../providers/RuntimeContext';
import type { ApplicantLock } from '../../../store/settingsStore';

function StaffButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <PanelButton label={t('applicant.staff')} icon="lock-closed" onPress={onPress} />;
}

interface ApplicantHeaderProps {
  lock: ApplicantLock;
  onStaffPress: () => void;
}

export function ApplicantHeader({ lock, onStaffPress }: ApplicantHeaderProps): ReactElement {
  const { t } = useTranslation();
  const staffLanguage = useSettings((settings) => settings.interfaceLanguage);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const isKeyboardVisible = useIsKeyboardVisible();
  const languageChange = useAction((language: Language) =>
    updateSettings({ applicantLock: { ...lock, language } }),
  );

  return (
    <HeaderPanel
      title={t(`applicant.title.${lock.step}`)}
      actions={
        <LanguageProvider language={staffLanguage}>
          <StaffButton onPress={onStaffPress} />
        </LanguageProvider>
      }
    >
      {!isKeyboardVisible && <LanguageChips value={lock.language} onChange={languageChange.run} />}
    </HeaderPanel>
  );
}
