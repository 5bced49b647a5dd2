import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Page } from '../../../components/layout/Page';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ChoiceCard } from '../../../components/ui/ChoiceCard';
import { LanguageChips } from '../../../components/ui/LanguageChips';
import { MekikiLogo } from '../../../components/ui/MekikiLogo';
import { Text } from '../../../components/ui/Text';
import type { DeviceRole } from '../../../constants/enums';
import { useAction } from '../../../hooks/useAction';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { useSettings } from '../../../providers/RuntimeContext';
import { useResumeJoin } from '../../devices/hooks/useResumeJoin';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateSettings = useAction(useSettings((settings) => settings.updateSettings));
  const [role, setRole] = useState<DeviceRole>('parent');
  useResumeJoin();

  function openNextStep(): void {
    if (role === 'parent') navigation.navigate('ShopSetup');
    else navigation.navigate('Join', { role });
  }

  return (
    <Page
      header={
        <HeaderPanel title={t('common.appName')} leading={<MekikiLogo size={64} />}>
          <Text color="onPanelMuted">{t('onboarding.tagline')}</Text>
          <LanguageChips
            value={language}
            onChange={(interfaceLanguage) => updateSettings.run({ interfaceLanguage })}
          />
        </HeaderPanel>
      }
      footer={<Button label={t('common.continue')} onPress={openNextStep} />}
    >
      <SectionTitle title={t('onboarding.roleQuestion')} />
      <ChoiceCard
        icon="storefront-outline"
        title={t('terms.deviceRole.parent')}
        description={t('onboarding.parentHint')}
        isSelected={role === 'parent'}
        onSelect={() => setRole('parent')}
      />
      <ChoiceCard
        icon="phone-portrait-outline"
        title={t('terms.deviceRole.child')}
        description={t('onboarding.childHint')}
        isSelected={role === 'child'}
        onSelect={() => setRole('child')}
      />
      <Button
        label={t('backup.restore.title')}
        icon="archive-outline"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('RestoreBackup')}
      />
      <Button
        label={t('join.title.parent')}
        icon="cloud-download-outline"
        variant="link"
        isCompact
        onPress={() => navigation.navigate('Join', { role: 'parent' })}
      />
      <Banner tone="info" icon="shield-checkmark-outline" message={t('onboarding.privacy')} />
    </Page>
  );
}
