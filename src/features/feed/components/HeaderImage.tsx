import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { colors } from '../../../config/theme';
import { useFeedImage } from '../hooks/useFeedImage';

interface HeaderImageProps {
  imageUrl: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** A decorative image, or a placeholder until it has been downloaded. */
export function HeaderImage({ imageUrl, aspectRatio }: HeaderImageProps): ReactElement {
  const source = useFeedImage(imageUrl);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {source === null ? (
        <Icon name="newspaper-outline" size={40} color="link" />
      ) : (
        <Image source={source} resizeMode="cover" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
