import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { colors, radius } from '../../../config/theme';
import { usePhotoUri } from '../hooks/usePhotoUri';

export const THUMBNAIL_SIZE = 56;

export function Thumbnail({ hash, size = THUMBNAIL_SIZE }: { hash: string; size?: number }): ReactElement {
  const uri = usePhotoUri(hash);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri && (
        <Image
          testID="photo-thumbnail"
          source={{ uri }}
          // The default disk cache would keep a copy after the photo is removed.
          cachePolicy="memory"
          recyclingKey={hash}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && <Icon name="image-outline" color="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
