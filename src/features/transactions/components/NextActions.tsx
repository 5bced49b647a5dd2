import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import type { TabRoutes } from '../../../navigation/types';

/** Where staff go after completing a purchase. */
export function NextActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = (screen: keyof TabRoutes): void => navigation.navigate('Tabs', { screen }, { pop: true });
  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('transactionDetail.viewLedger')}
        onPress={() => openTab('Ledger')}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label={t('common.done')}
        onPress={() => openTab('Appraisals')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
