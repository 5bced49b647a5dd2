import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, typography } from '../../config/theme';
import { LANGUAGE_NAMES, type Language } from '../../constants/languages';
import { useFontFamily } from '../../hooks/useFontFamily';
import { useLanguage } from '../../hooks/useLanguage';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The language of the expected text. Defaults to the interface language. */
  language?: Language;
}

/**
 * A text input in the app's font. The font follows the language and never the value, because restyling an input
 * ends an input method's composition.
 */
export function Input({ style, language, ...props }: InputProps): ReactElement {
  const interfaceLanguage = useLanguage();
  const fontFamily = useFontFamily(
    LANGUAGE_NAMES[language ?? interfaceLanguage],
    typography.input.weight,
    language,
  );
  return (
    <TextInput placeholderTextColor={colors.muted} {...props} style={[styles.input, { fontFamily }, style]} />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    fontSize: typography.input.size,
    color: colors.text,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
