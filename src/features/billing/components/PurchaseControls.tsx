import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Column } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { colors } from '../../../config/theme';
import { useBuyPro } from '../hooks/useBuyPro';
import { useProPrice } from '../hooks/useProPrice';
import { useRestorePurchases } from '../hooks/useRestorePurchases';

export function PurchaseControls(): ReactElement {
  const { t } = useTranslation();
  const price = useProPrice();
  const purchase = useBuyPro();
  const restoration = useRestorePurchases();
  return (
    <>
      {price.isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.title} />}
      {price.data && (
        <Column gap="none" align="center">
          <Text variant="tabTitle" color="title">
            {price.data}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {t('billing.oneTime')}
          </Text>
        </Column>
      )}
      {price.isError && (
        <Banner
          tone="warning"
          message={t('billing.storeUnreachable')}
          action={{ label: t('common.retry'), onPress: () => price.refetch() }}
        />
      )}
      {purchase.errorMessage && <Banner tone="error" message={purchase.errorMessage} />}
      {purchase.isPending && !purchase.errorMessage && (
        <Banner tone="info" icon="time-outline" message={t('billing.pending')} />
      )}
      <Button
        label={t('billing.buy')}
        isLoading={purchase.isRunning}
        isDisabled={!price.data || restoration.isRunning}
        onPress={() => purchase.run()}
      />
      <Button
        label={t('billing.restore')}
        variant="link"
        isCompact
        isLoading={restoration.isRunning}
        isDisabled={purchase.isRunning}
        onPress={() => restoration.run()}
      />
    </>
  );
}
