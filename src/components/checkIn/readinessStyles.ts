import type { IconName } from '@/components/ui/Icon';
import type { ReadinessColour } from '@/types/records';

interface ReadinessStyle {
  tone: 'success' | 'warning' | 'danger';
  icon: IconName;
}

/** Each colour has its own icon, so that none relies on hue alone. */
export const READINESS_STYLES: Record<ReadinessColour, ReadinessStyle> = {
  green: { tone: 'success', icon: 'checkmark-circle' },
  amber: { tone: 'warning', icon: 'alert-circle' },
  red: { tone: 'danger', icon: 'hand-left' },
};
