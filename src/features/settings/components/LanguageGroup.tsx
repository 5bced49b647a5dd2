import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/ui/Icon';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { LANGUAGE_NAMES, type Language } from '../../../constants/languages';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { useSettings } from '../../../providers/RuntimeContext';
import { updateShop } from '../repository/shopRepository';
import { LanguageSheet } from './LanguageSheet';

interface LanguageRowProps extends Omit<ComponentProps<typeof LanguageSheet>, 'onClose'> {
  icon: IconName;
}

function LanguageRow({ icon, ...sheetProps }: LanguageRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        tone="info"
        label={sheetProps.title}
        detail={LANGUAGE_NAMES[sheetProps.value]}
        detailLanguage={sheetProps.value}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function LanguageGroup({ documentLanguage }: { documentLanguage: Language }): ReactElement {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const { interfaceLanguage, defaultApplicantLanguage, updateSettings } = useSettings((settings) => settings);
  const saveShop = useDatabaseWrite(updateShop);
  return (
    <SettingsGroup title={t('settings.groups.languages')}>
      <LanguageRow
        icon="globe-outline"
        title={t('settings.interfaceLanguage.label')}
        hint={t('settings.interfaceLanguage.hint')}
        value={interfaceLanguage}
        onSave={(language) => updateSettings({ interfaceLanguage: language })}
      />
      {isParent ? (
        <LanguageRow
          icon="document-text-outline"
          title={t('terms.field.documentLanguage')}
          hint={t('settings.documentLanguage.hint')}
          value={documentLanguage}
          onSave={(docLang) => saveShop({ docLang })}
        />
      ) : (
        <SettingsRow
          icon="document-text-outline"
          tone="neutral"
          label={t('terms.field.documentLanguage')}
          detail={t('settings.documentLanguage.setOnParent', { language: LANGUAGE_NAMES[documentLanguage] })}
        />
      )}
      <LanguageRow
        icon="chatbubbles-outline"
        title={t('settings.applicantLanguage.label')}
        hint={t('settings.applicantLanguage.hint')}
        value={defaultApplicantLanguage}
        onSave={(language) => updateSettings({ defaultApplicantLanguage: language })}
      />
    </SettingsGroup>
  );
}
