import { i18n } from '@/locales/i18n';
import type { SessionTemplate } from '@/types/records';

export function getSessionTitle(template: SessionTemplate): string {
  return i18n.t(`templates.${template}`, { ns: 'week' });
}
