import type { IconName } from '@/components/ui/Icon';
import type { SessionType } from '@/types/records';

export const SESSION_ICONS: Record<SessionType, IconName> = {
  strength: 'barbell',
  power: 'flash',
  speed: 'speedometer',
  conditioning: 'heart',
  recovery: 'leaf',
  prehab: 'shield-checkmark',
};
