import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../../config/theme';
import type { Language } from '../../constants/languages';
import { useFontFamily } from '../../hooks/useFontFamily';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Selects Han glyph forms when the text is not in the surrounding language. Shop records are `ja`. */
  language?: Language;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  language,
  style,
  ...props
}: TextProps): ReactElement {
  const { size, lineHeight, weight } = typography[variant];
  const content = Children.toArray(props.children).filter((child) => typeof child === 'string');
  const fontFamily = useFontFamily(content.join(''), weight, language);
  return (
    <NativeText
      {...props}
      style={[
        {
          fontFamily,
          fontSize: size,
          lineHeight,
          color: colors[color],
          textAlign: align,
          includeFontPadding: false,
        },
        style,
      ]}
    />
  );
}
