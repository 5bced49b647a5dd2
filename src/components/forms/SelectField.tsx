import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { colors, radius, sizes, spacing, typography } from '../../config/theme';
import { useFontFamily } from '../../hooks/useFontFamily';
import { Column } from '../layout/Stack';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { controlStyles, Field, type FieldProps } from './Field';

interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface SelectFieldProps<Value> extends FieldProps {
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function renderOption(
  { icon, label, description }: SelectOption<string>,
  isSelected?: boolean,
): ReactElement {
  return (
    <View style={styles.option}>
      {icon && <Icon name={icon} color="link" />}
      <Column gap="none" isFlexible>
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
        {description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Column>
      {isSelected && <Icon name="checkmark" color="link" />}
    </View>
  );
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const placeholder = t('common.select');
  const fontFamily = useFontFamily(placeholder, typography.input.weight);
  return (
    <Field {...fieldProps}>
      <Dropdown
        mode="modal"
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: SelectOption<Value>) => onChange(option.value)}
        accessibilityLabel={fieldProps.label}
        placeholder={placeholder}
        fontFamily={fontFamily}
        renderItem={renderOption}
        renderRightIcon={() => <Icon name="chevron-down" size={18} color="secondary" />}
        flatListProps={{ initialNumToRender: options.length }}
        autoScroll={false}
        activeColor={colors.primaryContainer}
        backgroundColor={colors.scrim}
        style={[controlStyles.box, Boolean(fieldProps.error) && controlStyles.invalid]}
        containerStyle={styles.list}
        selectedTextStyle={styles.selectedText}
        placeholderStyle={[styles.selectedText, styles.placeholder]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  selectedText: { fontSize: typography.input.size, color: colors.text, includeFontPadding: false },
  placeholder: { color: colors.muted },
  list: { minWidth: 288, maxHeight: '80%', borderRadius: radius.card, borderWidth: 0, overflow: 'hidden' },
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
