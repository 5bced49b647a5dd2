import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../../providers/RuntimeContext';
import { getPhotoPath } from '../rules/photoPath';

/**
 * Returns undefined while loading, and null for a missing file, which is requested from the shop server and
 * looked up again after each commit.
 */
export function usePhotoUri(hash: string): string | null | undefined {
  const { services, syncEngine } = useRuntime();
  const path = getPhotoPath(hash);
  const { data, isError } = useQuery({
    queryKey: ['photoUri', path],
    async queryFn() {
      if (await services.files.exists(path)) return services.files.getUri(path);
      // The download ends with a commit. After a failure the placeholder stays, and the engine retries.
      syncEngine.downloadPhoto(hash).catch(() => undefined);
      return null;
    },
    staleTime: ({ state }) => (state.data ? 'static' : Infinity),
  });
  return isError ? null : data;
}
