import { Image } from 'expo-image';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import { usePhotoUri } from '../hooks/usePhotoUri';

function FullPhoto({ hash }: { hash: string }): ReactElement {
  const { t } = useTranslation();
  const uri = usePhotoUri(hash);
  return (
    <View style={styles.photo}>
      {uri && (
        <Image source={{ uri }} cachePolicy="memory" contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
      {uri === null && (
        <>
          <Icon name="image-outline" size={48} color="onPanelMuted" />
          <Text color="onPanelMuted" align="center">
            {t('photos.missing')}
          </Text>
        </>
      )}
    </View>
  );
}

export interface PhotoPagerHandle {
  selectPage: (index: number) => void;
}

interface PhotoPagerProps {
  hashes: readonly string[];
  index: number;
  onIndexChange: (index: number) => void;
  ref: Ref<PhotoPagerHandle>;
}

/** One window-wide page per photo, changed by a horizontal swipe. */
export function PhotoPager({ hashes, index, onIndexChange, ref }: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  function reportIndex(pageIndex: number): void {
    onIndexChange(Math.max(0, Math.min(pageIndex, hashes.length - 1)));
  }
  function scrollToPage(pageIndex: number): void {
    scrollRef.current?.scrollTo({ x: pageIndex * width, animated: false });
  }
  useImperativeHandle(ref, () => ({
    selectPage(pageIndex) {
      reportIndex(pageIndex);
      scrollToPage(pageIndex);
    },
  }));

  return (
    <ScrollView
      ref={scrollRef}
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => reportIndex(Math.round(nativeEvent.contentOffset.x / width))}
      // Runs after the first layout and after a rotation.
      onContentSizeChange={() => scrollToPage(index)}
    >
      {hashes.map((hash, pageIndex) => (
        <View key={hash} aria-hidden={pageIndex !== index} style={[styles.page, { width }]}>
          <FullPhoto hash={hash} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
