import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import type { StoredPurchase } from '../../../types/purchase';
import { useShareTransactionCsv } from '../../exports/hooks/useShareTransactionCsv';

/** The documents of `purchase`, and its CSV unless it is voided. */
export function PurchaseExports({ purchase }: { purchase: StoredPurchase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareCsv = useShareTransactionCsv(purchase.id);
  return (
    <Column>
      <Button
        icon="document-text-outline"
        label={t('transactionDetail.statement')}
        onPress={() => navigation.navigate('Document', { transactionId: purchase.id, kind: 'statement' })}
      />
      <Row align="stretch">
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t('transactionDetail.consentForm')}
          onPress={() => navigation.navigate('Document', { transactionId: purchase.id, kind: 'consent' })}
          style={styles.button}
        />
        {!purchase.void && (
          <Button
            isCompact
            variant="secondary"
            icon="share-outline"
            label={t('transactionDetail.shareCsv')}
            isLoading={shareCsv.isRunning}
            onPress={shareCsv.run}
            style={styles.button}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
