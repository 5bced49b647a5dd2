import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../config/theme';
import { Column } from '../layout/Stack';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { controlStyles, FieldMessage } from './Field';

const NON_DIGIT_PATTERN = /[^0-9０-９]/g;
const MAX_WIDTH_PER_DIGIT = 64;

interface DigitBoxesProps {
  label: string;
  digitCount: number;
  /** The digits as typed. Full-width digits are kept, because rewriting them ends an input method's composition. */
  value: string;
  onChange: (value: string) => void;
  /** Called with ASCII digits when every box is filled. */
  onComplete: (digits: string) => unknown;
  error?: string | null;
  isSecure?: boolean;
  autoFocus?: boolean;
}

/** One box per digit under a single transparent input, so that paste and screen readers see one field. */
export function DigitBoxes({ label, digitCount, value, error, ...props }: DigitBoxesProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const digits = value.normalize('NFKC');

  function changeText(text: string): void {
    const nextValue = text.replace(NON_DIGIT_PATTERN, '').slice(0, digitCount);
    if (nextValue === value) return;
    props.onChange(nextValue);
    if (nextValue.length === digitCount) props.onComplete(nextValue.normalize('NFKC'));
  }

  return (
    <Column style={[styles.container, { maxWidth: digitCount * MAX_WIDTH_PER_DIGIT }]}>
      <Text variant="label" color="secondary" align="center">
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.row}>
          {Array.from({ length: digitCount }, (_, index) => (
            <View
              key={index}
              style={[
                controlStyles.box,
                styles.box,
                isFocused && index === digits.length && controlStyles.focused,
                Boolean(error) && controlStyles.invalid,
              ]}
            >
              {props.isSecure ? (
                index < digits.length && <View style={styles.dot} />
              ) : (
                <Text variant="tabTitle" color="title">
                  {digits[index]}
                </Text>
              )}
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={props.autoFocus}
          secureTextEntry={props.isSecure}
          keyboardType="number-pad"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 14, height: 14, borderRadius: radius.full, backgroundColor: colors.title },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.transparent },
});
