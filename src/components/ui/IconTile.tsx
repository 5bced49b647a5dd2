import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../../config/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'success', size = 44 }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
