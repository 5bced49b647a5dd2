import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Banner } from '../../../components/ui/Banner';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius } from '../../../config/theme';
import { MAX_PHOTOS_PER_LINE } from '../../../constants/limits';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import { usePhotoCapture, type PhotoCaptureHandlers } from '../hooks/usePhotoCapture';
import { PhotoThumbnails } from './PhotoThumbnails';
import { THUMBNAIL_SIZE } from './Thumbnail';

interface PhotoFieldProps extends PhotoCaptureHandlers {
  hashes: readonly string[];
  onRemove: (hash: string) => void;
}

/** Editable photos. While access is denied, a prompt replaces them. */
export function PhotoField({ hashes, onRemove, ...handlers }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = useAction(useServices().system.openSettings);
  const { isAccessDenied, pick } = usePhotoCapture(handlers);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingCount = MAX_PHOTOS_PER_LINE - hashes.length;

  if (isAccessDenied) {
    return (
      <Banner
        tone="warning"
        icon="camera-outline"
        message={t('photos.denied')}
        action={{ label: t('common.enableInSettings'), onPress: openSettings.run }}
      />
    );
  }
  return (
    <>
      <PhotoThumbnails hashes={hashes} onRemove={onRemove}>
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('photos.add')}
            disabled={pick.isRunning}
            onPress={() => setIsSheetOpen(true)}
            style={styles.addTile}
          >
            {pick.isRunning ? (
              <ActivityIndicator color={colors.title} />
            ) : (
              <Icon name="camera-outline" size={24} color="secondary" />
            )}
          </Touchable>
        )}
      </PhotoThumbnails>
      {isSheetOpen && (
        <ActionSheet
          title={t('photos.add')}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            { label: t('photos.camera'), icon: 'camera-outline', onPress: () => pick.run('camera', 1) },
            {
              label: t('photos.library'),
              icon: 'images-outline',
              onPress: () => pick.run('library', remainingCount),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
});
