/** The tinted background on which each tone's text keeps its contrast. */
export const SOFT_BACKGROUNDS = {
  default: 'bg-surface-raised',
  muted: 'bg-surface-raised',
  accent: 'bg-accent-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  club: 'bg-club-soft',
};

export type SoftTone = keyof typeof SOFT_BACKGROUNDS;
