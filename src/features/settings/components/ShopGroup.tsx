import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import type { Shop } from '../../../types/records';

export function ShopGroup({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('settings.groups.shop')}>
      <SettingsRow
        icon="storefront-outline"
        label={t('shop.title')}
        detail={shop.licenseNo}
        detailLanguage="ja"
        onPress={() => navigation.navigate('ShopProfile')}
      />
    </SettingsGroup>
  );
}
