import { openURL } from 'expo-linking';

import { getPhoneUrl, type PhoneNumber } from '@/domain/safety/phoneNumbers';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/store/toastStore';

/** Opens the dialler or messages. A device with neither, such as a tablet, shows the number. */
export function openPhoneNumber(phoneNumber: PhoneNumber): void {
  openURL(getPhoneUrl(phoneNumber)).catch(() =>
    showToast({ message: i18n.t('phone.failed', { ns: 'safety', number: phoneNumber.number }) }),
  );
}
