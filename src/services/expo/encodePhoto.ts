import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { removeUri } from './files';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

async function renderResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size has the EXIF rotation applied, and the size that the picker reports can be 0.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_EDGE_PIXELS) return original;
    original.release();
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Returns the image at `uri` as a JPEG. It is encoded from pixels, so it carries no EXIF location. */
export async function encodePhoto(uri: string): Promise<Uint8Array> {
  const image = await renderResizedImage(uri);
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  try {
    return await new File(saved.uri).bytes();
  } finally {
    removeUri(saved.uri);
  }
}
