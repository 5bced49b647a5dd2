import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../config/theme';

/** A loupe over a price tag, for a teal ground. */
export function MekikiLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" aria-hidden>
      <Path
        d="M10 16a6 6 0 0 1 6-6h26a8 8 0 0 1 5.7 2.3l31 31a7 7 0 0 1 0 10L53.3 78.7a7 7 0 0 1-10 0l-31-31A8 8 0 0 1 10 42z"
        fill={colors.primary}
      />
      <Circle cx={25} cy={25} r={5} fill={colors.panel} />
      <Circle cx={58} cy={58} r={26} fill={colors.panel} />
      <Circle cx={58} cy={58} r={18.5} stroke={colors.onPanel} strokeWidth={6} />
      <Path d="M72.5 72.5 88 88" stroke={colors.onPanel} strokeWidth={8} strokeLinecap="round" />
      <Path
        d="m51 49 7 9 7-9M58 58v10M52 58.5h12M52 63.5h12"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
