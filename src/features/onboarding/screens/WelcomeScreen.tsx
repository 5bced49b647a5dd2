import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Page } from '../../../components/layout/Page';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ChoiceCard } from '../../../components/ui/ChoiceCard';
import { LanguageChips } from '../../../components/ui/LanguageChips';
import { LogoMark } from '../../../components/ui/LogoMark';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { useSettings } from '../../../providers/RuntimeContext';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateSettings = useAction(useSettings((settings) => settings.updateSettings));
  const [role, setRole] = useState('parent');

  return (
    <Page
      header={
        <HeaderPanel title={t('common.appName')} leading={<LogoMark size={64} />}>
          <Text color="onPanelMuted">{t('onboarding.tagline')}</Text>
          <LanguageChips
            value={language}
            onChange={(interfaceLanguage) => updateSettings.run({ interfaceLanguage })}
          />
        </HeaderPanel>
      }
      footer={<Button label={t('common.continue')} onPress={() => navigation.navigate('ShopSetup')} />}
    >
      <SectionTitle title={t('onboarding.roleQuestion')} />
      <ChoiceCard
        icon="storefront-outline"
        title={t('terms.deviceRole.parent')}
        description={t('onboarding.parentHint')}
        isSelected={role === 'parent'}
        onSelect={() => setRole('parent')}
      />
      <Banner tone="info" icon="shield-checkmark-outline" message={t('onboarding.privacy')} />
    </Page>
  );
}
