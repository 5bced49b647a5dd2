import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

interface PhotoThumbnailsProps {
  hashes: readonly string[];
  /** Adds Remove to the viewer. */
  onRemove?: (hash: string) => void;
  /** A further tile after the thumbnails. */
  children?: ReactNode;
}

/** Thumbnails that open a full-screen viewer. */
export function PhotoThumbnails({ hashes, onRemove, children }: PhotoThumbnailsProps): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (hashes.length === 0 && !children) return null;
  return (
    <Row isWrapping>
      {hashes.map((hash, index) => (
        <Touchable
          key={hash}
          aria-label={t('photos.open', { number: index + 1 })}
          onPress={() => setOpenIndex(index)}
        >
          <Thumbnail hash={hash} />
        </Touchable>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          hashes={hashes}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
          onRemove={onRemove}
        />
      )}
    </Row>
  );
}
