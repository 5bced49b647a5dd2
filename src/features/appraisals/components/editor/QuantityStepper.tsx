import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { controlStyles, Field } from '../../../../components/forms/Field';
import { Row } from '../../../../components/layout/Stack';
import { IconButton } from '../../../../components/ui/IconButton';
import { Input } from '../../../../components/ui/Input';
import { sizes } from '../../../../config/theme';
import { MAX_QUANTITY } from '../../../../constants/limits';
import { useEditorInput } from '../../hooks/useEditorInput';
import type { LineDraft } from '../../rules/appraisalDraft';

interface QuantityStepperProps {
  line: LineDraft;
  containerStyle: StyleProp<ViewStyle>;
}

export function QuantityStepper({ line, containerStyle }: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const { error, ...input } = useEditorInput(line, 'quantity');
  const { quantity } = line.values;
  const label = t('terms.field.quantity');
  return (
    <Field label={label} error={error} containerStyle={containerStyle}>
      <Row gap="none" style={[controlStyles.box, styles.box, Boolean(error) && controlStyles.invalid]}>
        <IconButton
          icon="remove"
          label={t('editor.decrease')}
          isDisabled={quantity <= 1}
          onPress={() => input.onChangeText(String(quantity - 1))}
        />
        <Input
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={t('editor.increase')}
          isDisabled={quantity >= MAX_QUANTITY}
          onPress={() => input.onChangeText(String(quantity + 1))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  input: { flex: 1, minHeight: sizes.touchTarget, padding: 0, textAlign: 'center' },
});
