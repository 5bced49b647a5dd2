import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateField } from '../../../components/forms/DateField';
import { SelectField } from '../../../components/forms/SelectField';
import { Row } from '../../../components/layout/Stack';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../constants/languages';
import { useToday } from '../../../hooks/useToday';
import type { AppraisalChanges } from '../repository/appraisalRepository';
import type { Quote } from '../repository/quoteRepository';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface QuoteOptionsProps {
  quote: Quote;
  onChange: (changes: AppraisalChanges) => unknown;
}

/** The document language and the validity date. */
export function QuoteOptions({ quote, onChange }: QuoteOptionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row align="flex-end" isWrapping>
      <SelectField
        label={t('quote.language')}
        options={LANGUAGE_OPTIONS}
        value={quote.appraisal.docLang}
        onChange={(docLang) => onChange({ docLang })}
        containerStyle={styles.language}
      />
      <DateField
        label={t('quote.validUntil')}
        value={quote.validUntil}
        minimumDate={today}
        onChange={(quoteValidUntil) => onChange({ quoteValidUntil })}
        containerStyle={styles.date}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  language: { flexGrow: 1, flexBasis: 128 },
  date: { flexGrow: 1, flexBasis: 152 },
});
