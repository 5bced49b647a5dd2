import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/layout/Stack';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Text } from '../../../components/ui/Text';
import { radius } from '../../../config/theme';
import { PAGE_HEIGHT_POINTS, PAGE_WIDTH_POINTS } from '../../../constants/paper';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/formatDate';
import { DocumentPreview } from '../../documents/components/DocumentPreview';
import { useLedgerPreview } from '../hooks/useLedgerPrint';
import type { LedgerFile } from '../rules/ledgerFile';

export function LedgerPrintPreview({ file }: { file: LedgerFile }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useLedgerPreview(file);
  if (query.error) return <QueryFallback query={query} />;
  return (
    <Column>
      <View style={styles.frame}>
        {query.data ? (
          <DocumentPreview document={query.data} accessibilityLabel={t('documents.preview')} />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
      <Text variant="caption" color="secondary">
        {t('ledgerPrint.previewHint', { month: formatDate(file.month, language, 'month') })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PAGE_HEIGHT_POINTS / PAGE_WIDTH_POINTS,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
