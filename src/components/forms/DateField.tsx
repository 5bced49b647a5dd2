import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../config/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../providers/RuntimeContext';
import { formatDate } from '../../utils/formatDate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { controlStyles, Field, type FieldProps } from './Field';

/** Below this width, in units of the text scale, the icon gives its space to the date. */
const MIN_WIDTH_FOR_ICON = 350;

interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => unknown;
  minimumDate?: string;
  maximumDate?: string;
}

/** All dates are `YYYY-MM-DD`. The picker always gets both limits: with only a maximum, Android stops at 1970. */
export function DateField(props: DateFieldProps): ReactElement {
  const { value, onChange, minimumDate = '2000-01-01', maximumDate = '2099-12-31', ...fieldProps } = props;
  const { DatePicker } = useServices().views;
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const formattedValue = formatDate(value, language);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={formattedValue}
        onPress={() => setIsOpen(true)}
        style={[controlStyles.box, styles.control, Boolean(fieldProps.error) && controlStyles.invalid]}
      >
        <Text variant="input" style={styles.value}>
          {formattedValue}
        </Text>
        {width / fontScale >= MIN_WIDTH_FOR_ICON && (
          <Icon name="calendar-outline" size={18} color="secondary" />
        )}
      </Touchable>
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={language}
          onCancel={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  value: { flex: 1 },
});
