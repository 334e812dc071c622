import { useQuery } from '@tanstack/react-query';
import { clearVideoCache, videoCacheBytes } from '@/modules/video';

export function useVideoCache(): { bytes: number | undefined; clear: () => Promise<void> } {
  const { data, refetch } = useQuery({
    queryKey: ['post', 'video-cache'],
    queryFn: videoCacheBytes,
    networkMode: 'always',
    gcTime: 0,
  });
  return { bytes: data, clear: () => clearVideoCache().finally(refetch) };
}
