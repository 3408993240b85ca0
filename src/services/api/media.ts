import type { components } from '@/types/api.generated';

import { apiClient } from './client';

type ClipList = components['schemas']['ClipList'];

export async function getClips(): Promise<ClipList['clips']> {
  return (await apiClient.get<ClipList>('/media')).data.clips;
}
