import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwitchField } from '../../../../components/forms/SwitchField';
import { Field, FieldMessage } from '../../../../components/forms/Field';
import { TextField } from '../../../../components/forms/TextField';
import { Column, Row } from '../../../../components/layout/Stack';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { spacing } from '../../../../config/theme';
import { CONDITIONS } from '../../../../constants/enums';
import { useLanguage } from '../../../../hooks/useLanguage';
import { formatInteger, formatYen } from '../../../../utils/formatYen';
import { useEditorActions } from '../../hooks/useEditor';
import { useEditorInput } from '../../hooks/useEditorInput';
import type { LineDraft } from '../../rules/appraisalDraft';
import { LastPriceButton } from './LastPriceButton';
import { QuantityStepper } from './QuantityStepper';

export function LinePriceFields({ line }: { line: LineDraft }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { updateLine } = useEditorActions();
  const { error, ...unitPrice } = useEditorInput(line, 'unitPrice');
  const [isPriceFocused, setIsPriceFocused] = useState(false);
  const isPriceFormatted = !isPriceFocused && !line.typed.unitPrice?.error && line.values.unitPrice > 0;
  return (
    <>
      <Column gap="xs">
        <Row gap="md" align="flex-start" isWrapping>
          <QuantityStepper line={line} containerStyle={styles.quantity} />
          <TextField
            value={isPriceFormatted ? formatInteger(line.values.unitPrice, language) : unitPrice.value}
            isInvalid={Boolean(error)}
            onChangeText={unitPrice.onChangeText}
            onFocus={() => {
              setIsPriceFocused(true);
              unitPrice.onFocus();
            }}
            onBlur={() => {
              setIsPriceFocused(false);
              unitPrice.onBlur();
            }}
            label={t('terms.field.unitPrice')}
            placeholder={formatYen(0, language)}
            inputMode="numeric"
            returnKeyType="done"
            containerStyle={styles.price}
            style={styles.priceInput}
          />
        </Row>
        <FieldMessage error={error} />
      </Column>
      <LastPriceButton
        itemName={line.values.name}
        onSelect={(price) => unitPrice.onChangeText(String(price))}
      />
      <Field label={t('terms.field.condition')}>
        <ChipGroup
          isStretched
          options={CONDITIONS.map((value) => ({ value, label: t(`terms.condition.${value}`) }))}
          value={line.values.condition}
          onChange={(condition) => updateLine(line.key, () => ({ condition }))}
        />
      </Field>
      <SwitchField
        label={t('editor.taxExempt')}
        value={line.values.taxExempt}
        onChange={(taxExempt) => updateLine(line.key, () => ({ taxExempt }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quantity: { flexGrow: 1, flexBasis: 130 },
  price: { flexGrow: 2, flexBasis: 110 },
  priceInput: { paddingLeft: spacing.xs, textAlign: 'right' },
});
