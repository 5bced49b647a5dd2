import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../../config/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: FlexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
    flexWrap: isWrapping ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
