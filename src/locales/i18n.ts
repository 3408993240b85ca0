import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { CalendarDate } from '@/types/records';
import { DATE_PATTERNS, formatDate, type DateStyle } from '@/utils/formatDate';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the player.
  interpolation: { escapeValue: false },
});

for (const style of Object.keys(DATE_PATTERNS) as DateStyle[]) {
  i18n.services.formatter?.add(style, (date: CalendarDate) => formatDate(date, style));
}
