import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Column, Row } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { spacing } from '../../../config/theme';
import type { ScreenProps } from '../../../navigation/types';
import { DocumentActions } from '../../documents/components/DocumentActions';
import { DocumentPreview } from '../../documents/components/DocumentPreview';
import { PartialDealButton } from '../components/PartialDealButton';
import { QuoteOptions } from '../components/QuoteOptions';
import { useQuote } from '../hooks/useQuote';
import { useQuoteActions } from '../hooks/useQuoteActions';
import type { Quote } from '../repository/quoteRepository';
import { findLinesIssue, isEditable } from '../rules/appraisalStatus';
import { renderQuoteDocument } from '../rules/quoteDocument';

function LoadedQuoteScreen({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  const { isExpired, update, decline, proceed, editItems } = useQuoteActions(quote);
  const document = useMemo(() => renderQuoteDocument(quote, quote.appraisal.docLang), [quote]);
  const canEdit = isEditable(quote.appraisal);
  const issueKey = findLinesIssue(quote.activeLines);

  const footer = (
    <>
      <DocumentActions document={document} isDisabled={issueKey !== null} />
      {canEdit && (
        <Row align="stretch">
          <Button label={t('quote.decline.action')} variant="secondary" onPress={decline.run} />
          <Button
            label={t('quote.proceed')}
            isDisabled={issueKey !== null}
            onPress={proceed.run}
            style={styles.proceed}
          />
        </Row>
      )}
    </>
  );
  return (
    <Screen
      title={t('quote.title')}
      step="quote"
      layout="fill"
      headerAction={
        canEdit && <IconButton icon="create-outline" label={t('quote.editItems')} onPress={editItems} />
      }
      footer={footer}
    >
      <Column style={styles.options}>
        {canEdit ? (
          <QuoteOptions quote={quote} onChange={update.run} />
        ) : (
          <Banner tone="info" message={t('errors.appraisalLocked')} />
        )}
        {canEdit && quote.lines.length > 1 && <PartialDealButton quote={quote} />}
        {canEdit && issueKey && (
          <Banner
            tone="warning"
            message={t(issueKey)}
            action={{ label: t('common.edit'), onPress: editItems }}
          />
        )}
        {canEdit && !issueKey && isExpired && <Banner tone="warning" message={t('quote.expired.notice')} />}
      </Column>
      <DocumentPreview document={document} accessibilityLabel={t('quote.preview')} />
    </Screen>
  );
}

export function QuoteScreen({ route }: ScreenProps<'Quote'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuote(route.params.appraisalId);
  if (!query.data || query.error)
    return <PendingScreen title={t('quote.title')} step="quote" query={query} />;
  return <LoadedQuoteScreen quote={query.data} />;
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  proceed: { flex: 1 },
});
