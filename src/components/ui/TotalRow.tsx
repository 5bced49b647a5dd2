import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LineContent } from '../../types/purchase';
import { calculateTotal, countItems } from '../../utils/totals';
import { Row } from '../layout/Stack';
import { Amount } from './Amount';
import { Text } from './Text';

interface TotalRowProps {
  lines: LineContent[];
  /** Identifies the amount. */
  testID?: string;
}

/** The item count and the total of `lines`. */
export function TotalRow({ lines, testID }: TotalRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="flex-end" gap="none" isWrapping>
      <Text variant="small" color="secondary" style={styles.label}>
        {`${t('common.total')} · ${t('common.itemCount', { count: countItems(lines) })}`}
      </Text>
      <Amount variant="largeAmount" value={calculateTotal(lines)} testID={testID} />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1 } });
