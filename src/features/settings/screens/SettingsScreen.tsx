import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { spacing } from '../../../config/theme';
import { SyncTabScreen } from '../../sync/components/SyncTabScreen';
import { DevicesGroup } from '../components/DevicesGroup';
import { FeedGroup } from '../components/FeedGroup';
import { InformationGroup } from '../components/InformationGroup';
import { LanguageGroup } from '../components/LanguageGroup';
import { PlanGroup } from '../components/PlanGroup';
import { SecurityGroup } from '../components/SecurityGroup';
import { ShopGroup } from '../components/ShopGroup';
import { useShop } from '../hooks/useShop';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <SyncTabScreen title={t('common.tabs.settings')} overline={shop.data?.name}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {shop.data ? (
          <>
            <ShopGroup shop={shop.data} />
            <LanguageGroup documentLanguage={shop.data.docLang} />
            <SecurityGroup />
            <DevicesGroup />
            <PlanGroup isPro={shop.data.pro} />
            <FeedGroup />
            <InformationGroup />
          </>
        ) : (
          <QueryFallback query={shop} />
        )}
      </ScrollView>
    </SyncTabScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg } });
