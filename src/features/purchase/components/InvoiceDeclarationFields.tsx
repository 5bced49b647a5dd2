import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/layout/Stack';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Text } from '../../../components/ui/Text';
import {
  hasValidCheckDigit,
  normalizeInvoiceNumber,
  type InvoiceDeclarationInput,
} from '../rules/invoiceDeclaration';

const ANSWERS = ['no', 'yes'] as const;

/** Requires a `FormProvider` whose form uses `invoiceDeclarationSchema`. */
export function InvoiceDeclarationFields(): ReactElement {
  const { t } = useTranslation();
  const { field: answer } = useController<InvoiceDeclarationInput, 'answer'>({ name: 'answer' });
  const invoiceNumber = normalizeInvoiceNumber(
    useWatch<InvoiceDeclarationInput, 'invoiceNumber'>({ name: 'invoiceNumber' }),
  );
  const hasCheckDigitMismatch = invoiceNumber !== null && !hasValidCheckDigit(invoiceNumber);

  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <Text variant="label">{t('consent.invoice.question')}</Text>
        </Column>
        <ChipGroup
          options={ANSWERS.map((value) => ({ value, label: t(`consent.invoice.${value}`) }))}
          value={answer.value}
          onChange={answer.onChange}
        />
      </Row>
      {answer.value === 'yes' ? (
        <FormTextField
          name="invoiceNumber"
          label={t('terms.field.invoiceNumber')}
          hint={t('consent.invoice.numberHint')}
          warning={hasCheckDigitMismatch ? t('consent.invoice.checkDigitWarning') : null}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      ) : (
        <FieldMessage hint={t('consent.invoice.hint')} />
      )}
    </Column>
  );
}
