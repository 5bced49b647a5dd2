import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../../components/layout/Stack';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../config/theme';
import { PhotoPager, type PhotoPagerHandle } from './PhotoPager';

interface PhotoViewerProps {
  hashes: readonly string[];
  initialIndex: number;
  onClose: () => void;
  onRemove?: (hash: string) => void;
}

/** Fills the screen while mounted. */
export function PhotoViewer({
  hashes,
  initialIndex,
  onClose,
  onRemove,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<PhotoPagerHandle>(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.min(selectedIndex, hashes.length - 1);
  const hash = hashes[index];
  if (!hash) return null;

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.bar}>
          <IconButton icon="close" color="onPanel" label={t('common.close')} onPress={onClose} />
          {onRemove && (
            <IconButton
              icon="trash-outline"
              color="onPanel"
              label={t('photos.remove')}
              onPress={() => {
                onClose();
                onRemove(hash);
              }}
            />
          )}
        </Row>
        <PhotoPager ref={pagerRef} hashes={hashes} index={index} onIndexChange={setSelectedIndex} />
        <Row justify="center" gap="lg" style={styles.bar}>
          <IconButton
            icon="chevron-back"
            color="onPanel"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => pagerRef.current?.selectPage(index - 1)}
          />
          <Text role="heading" variant="label" color="onPanel">
            {t('photos.position', { number: index + 1, total: hashes.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="onPanel"
            label={t('photos.next')}
            isDisabled={index === hashes.length - 1}
            onPress={() => pagerRef.current?.selectPage(index + 1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.panel },
  bar: { padding: spacing.sm },
});
