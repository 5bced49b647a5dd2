import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useIsParent } from '../../../hooks/useDeviceRole';
import type { Shop } from '../../../types/records';
import { formatLanguageNames, listLanguagesWithTerms } from '../rules/additionalTerms';

export function ShopGroup({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  return (
    <SettingsGroup title={t('settings.groups.shop')}>
      <SettingsRow
        icon="storefront-outline"
        label={t('shop.title')}
        detail={shop.licenseNo}
        detailLanguage="ja"
        onPress={() => navigation.navigate('ShopProfile')}
      />
      {isParent && (
        <SettingsRow
          icon="document-text-outline"
          label={t('additionalTerms.title')}
          detail={
            formatLanguageNames(listLanguagesWithTerms(shop.additionalTerms)) || t('additionalTerms.none')
          }
          onPress={() => navigation.navigate('AdditionalTerms')}
        />
      )}
    </SettingsGroup>
  );
}
