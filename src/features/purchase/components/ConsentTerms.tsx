import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout/Stack';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import type { Language } from '../../../constants/languages';
import type { Shop } from '../../../types/records';
import { buildConsentText } from '../rules/consentText';

interface ConsentTermsProps {
  documentLanguage: Language;
  sellerLanguage: Language;
  additionalTerms: Shop['additionalTerms'];
}

/** Shows each paragraph in `documentLanguage`, with `sellerLanguage` beneath it where the two differ. */
export function ConsentTerms({
  documentLanguage,
  sellerLanguage,
  additionalTerms,
}: ConsentTermsProps): ReactElement {
  const { t } = useTranslation();
  const text = buildConsentText(documentLanguage, additionalTerms);
  const translation =
    sellerLanguage === documentLanguage ? null : buildConsentText(sellerLanguage, additionalTerms);

  function renderParagraph(paragraph: string, translatedParagraph: string | undefined): ReactElement {
    return (
      <Column gap="xs" style={styles.paragraph}>
        <Text language={documentLanguage}>{paragraph}</Text>
        {translatedParagraph ? (
          <Text variant="small" color="info" language={sellerLanguage}>
            {translatedParagraph}
          </Text>
        ) : null}
      </Column>
    );
  }

  return (
    <Column gap={translation ? 'md' : 'sm'}>
      <Text role="heading" variant="bodyStrong" color="title">
        {t('consent.termsTitle')}
      </Text>
      {text.clauses.map((clause, index) => (
        <Row key={clause} gap="xs" align="flex-start">
          <Text variant="bodyStrong" color="muted" style={styles.clauseNumber}>
            {`${index + 1}.`}
          </Text>
          {renderParagraph(clause, translation?.clauses[index])}
        </Row>
      ))}
      {text.additionalTerms !== '' && (
        <>
          <Text role="heading" variant="bodyStrong" color="title">
            {t('consentForm.additionalTerms')}
          </Text>
          {renderParagraph(text.additionalTerms, translation?.additionalTerms)}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ clauseNumber: { minWidth: spacing.lg }, paragraph: { flexShrink: 1 } });
