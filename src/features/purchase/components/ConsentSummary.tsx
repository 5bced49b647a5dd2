import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { calculateTotal, countItems } from '../../../utils/totals';
import type { UnfinishedPurchase } from '../repository/transactionRepository';
import { LineList } from './LineList';

export function ConsentSummary({ purchase }: { purchase: UnfinishedPurchase }): ReactElement {
  const { t } = useTranslation();
  const { customer, verification, activeLines } = purchase;
  const details = [
    t('common.itemCount', { count: countItems(activeLines) }),
    t('consent.verifiedWith', { document: t(`terms.documentType.${verification.docType}`) }),
  ];
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between" isWrapping>
          <Text variant="button" language={customer.inputLang} style={styles.name}>
            {t('consent.sellerName', { name: customer.name })}
          </Text>
          <Amount value={calculateTotal(activeLines)} variant="tabTitle" />
        </Row>
        <Text variant="caption" color="muted">
          {details.join(' · ')}
        </Text>
      </Column>
      <Divider />
      <LineList lines={activeLines} />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
