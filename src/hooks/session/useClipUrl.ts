import { useQuery } from '@tanstack/react-query';

import { getClips } from '@/services/api/media';
import { useServices } from '@/services/ServicesContext';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Returns null until the server has listed a clip for `exerciseId`. */
export function useClipUrl(exerciseId: string): string | null {
  const { apiUrl } = useServices();
  const { data: clips } = useQuery({
    queryKey: ['clips'],
    queryFn: getClips,
    staleTime: STALE_TIME_MS,
  });
  const clip = clips?.find((candidate) => candidate.exerciseId === exerciseId);
  return clip ? `${apiUrl}/media/${clip.id}` : null;
}
