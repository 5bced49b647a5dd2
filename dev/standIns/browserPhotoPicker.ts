import type { PhotoPicker } from '../../src/services/types';
import type { Faults } from './faults';

export function chooseBrowserFiles(accept: string): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: true });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function convertToJpeg(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file, { resizeWidth: 1024 });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer());
}

export function createBrowserPhotoPicker(faults: Faults): PhotoPicker {
  return {
    async pick(_source, maxCount) {
      if (faults.isPhotoAccessDenied) return { status: 'denied' };
      const files = await chooseBrowserFiles('image/*');
      if (files.length === 0) return { status: 'cancelled' };
      return { status: 'picked', images: await Promise.all(files.slice(0, maxCount).map(convertToJpeg)) };
    },
    isAccessDenied: async () => Boolean(faults.isPhotoAccessDenied),
  };
}
