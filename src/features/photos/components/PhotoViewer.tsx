import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../../components/layout/Stack';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../config/theme';
import { usePhotoUri } from '../hooks/usePhotoUri';

function FullPhoto({ hash }: { hash: string }): ReactElement {
  const { t } = useTranslation();
  const uri = usePhotoUri(hash);
  return (
    <Column isFlexible align="center" justify="center">
      {uri && <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />}
      {uri === null && (
        <>
          <Icon name="image-outline" size={48} color="onPanelMuted" />
          <Text color="onPanelMuted" align="center">
            {t('photos.missing')}
          </Text>
        </>
      )}
    </Column>
  );
}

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
        <FullPhoto hash={hash} />
        <Row justify="center" gap="lg" style={styles.bar}>
          <IconButton
            icon="chevron-back"
            color="onPanel"
            label={t('photos.previous')}
            isDisabled={index === 0}
            onPress={() => setSelectedIndex(index - 1)}
          />
          <Text role="heading" variant="label" color="onPanel">
            {t('photos.position', { number: index + 1, total: hashes.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="onPanel"
            label={t('photos.next')}
            isDisabled={index === hashes.length - 1}
            onPress={() => setSelectedIndex(index + 1)}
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
