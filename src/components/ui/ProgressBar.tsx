import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '../../config/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: radius.full } });
