import { useQuery } from '@tanstack/react-query';
import type { ImageSourcePropType } from 'react-native';
import { useServices } from '../../../providers/RuntimeContext';
import { BUNDLED_IMAGES } from '../rules/bundledContent';
import { getImagePath } from '../rules/feedItem';

/** Returns null while the image is not on this device. A missing file is looked up again after each commit. */
export function useFeedImage(imageUrl: string): ImageSourcePropType | null {
  const { files } = useServices();
  const bundledImage = BUNDLED_IMAGES[imageUrl];
  const path = getImagePath(imageUrl);
  const { data } = useQuery({
    queryKey: ['feedImage', path],
    queryFn: async () => ((await files.exists(path)) ? { uri: await files.getUri(path) } : null),
    enabled: bundledImage === undefined,
    staleTime: ({ state }) => (state.data ? 'static' : Infinity),
  });
  return bundledImage ?? data ?? null;
}
