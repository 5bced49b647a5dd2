import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';

export function ServerIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="git-network-outline"
        title={t('devices.standalone.title')}
        message={t('devices.standalone.message')}
      />
      <SettingsGroup>
        <SettingsRow icon="desktop-outline" label={t('devices.standalone.server')} />
        <SettingsRow icon="key-outline" label={t('devices.standalone.setup')} />
        <SettingsRow icon="phone-portrait-outline" label={t('devices.standalone.children')} />
      </SettingsGroup>
    </>
  );
}
