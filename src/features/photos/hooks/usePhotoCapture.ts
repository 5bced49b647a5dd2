import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAction, type Action } from '../../../hooks/useAction';
import { useRuntime } from '../../../providers/RuntimeContext';
import type { PhotoSource } from '../../../services/types';
import { storePhoto } from '../repository/photoRepository';

export interface PhotoCaptureHandlers {
  /** Saves input, because the system may end the process while the picker is open. False cancels the pick. */
  onBeforePick: () => Promise<boolean>;
  onAdd: (hash: string) => void;
}

interface PhotoCapture {
  isAccessDenied: boolean;
  pick: Action<[source: PhotoSource, maxCount: number]>;
}

export function usePhotoCapture({ onBeforePick, onAdd }: PhotoCaptureHandlers): PhotoCapture {
  const { database, services } = useRuntime();
  const { photoPicker } = services;
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  useEffect(() => {
    // A failed check is ignored: `pick` reports a denial as well.
    const checkAccess = (): void =>
      void photoPicker.isAccessDenied().then(setIsAccessDenied, () => undefined);
    checkAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkAccess();
    });
    return () => subscription.remove();
  }, [photoPicker]);

  const pick = useAction(async (source: PhotoSource, maxCount: number) => {
    if (!(await onBeforePick())) return;
    const result = await photoPicker.pick(source, maxCount);
    setIsAccessDenied(result.status === 'denied');
    if (result.status !== 'picked') return;
    for (const image of result.images.slice(0, maxCount)) onAdd(await storePhoto(database, services, image));
  });

  return { isAccessDenied, pick };
}
