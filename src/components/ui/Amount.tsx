import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { formatYen } from '../../utils/formatYen';
import { Text, type TextProps } from './Text';

const CHINESE_UNIT_PATTERN = /(日元)/;

interface AmountProps extends Pick<TextProps, 'variant' | 'color' | 'align' | 'testID'> {
  value: number;
  isVoided?: boolean;
}

/** Shows yen with Montserrat numerals in every language. */
export function Amount({
  value,
  isVoided,
  variant = 'amount',
  color = 'title',
  ...props
}: AmountProps): ReactElement {
  const [numerals, chineseUnit] = formatYen(value, useLanguage()).split(CHINESE_UNIT_PATTERN);
  const textProps = { variant, color: isVoided ? 'muted' : color } as const;
  return (
    <Text {...props} {...textProps} style={isVoided && styles.voided}>
      {numerals}
      {chineseUnit && <Text {...textProps}>{chineseUnit}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
