import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useServices } from '../../../providers/RuntimeContext';

export function InformationGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  return (
    <SettingsGroup title={t('settings.groups.information')}>
      <SettingsRow
        icon="information-circle-outline"
        tone="neutral"
        label={t('settings.about.title')}
        detail={t('settings.about.version', { version: system.appVersion })}
        onPress={() => navigation.navigate('About')}
      />
    </SettingsGroup>
  );
}
