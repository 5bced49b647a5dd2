import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../providers/RuntimeContext';
import { getPhotoPath } from '../rules/photoPath';

/** Returns undefined while loading, and null for a missing file, which is looked up again after each commit. */
export function usePhotoUri(hash: string): string | null | undefined {
  const { files } = useServices();
  const path = getPhotoPath(hash);
  const { data, isError } = useQuery({
    queryKey: ['photoUri', path],
    queryFn: async () => ((await files.exists(path)) ? files.getUri(path) : null),
    staleTime: ({ state }) => (state.data ? 'static' : Infinity),
  });
  return isError ? null : data;
}
