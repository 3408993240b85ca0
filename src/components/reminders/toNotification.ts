import { WARM_UP_NOTICE_MINUTES, type Reminder } from '@/domain/reminders/listDueReminders';
import { i18n } from '@/locales/i18n';
import type { ScheduledNotification } from '@/services/notifications';
import { getSessionTitle } from '@/utils/sessionText';

const t = i18n.getFixedT(null, 'reminders');

function getContent(reminder: Reminder): Pick<ScheduledNotification, 'title' | 'body' | 'url'> {
  switch (reminder.kind) {
    case 'checkIn':
      return { title: t('checkIn.title'), body: t('checkIn.body'), url: '/check-in' };
    case 'session':
      return {
        title: t('session.title', { session: getSessionTitle(reminder.session.template) }),
        body: t('session.body', { minutes: Math.round(reminder.session.minutes) }),
        url: '/',
      };
    case 'matchWarmUp':
      return {
        title: t('matchWarmUp.title', { minutes: WARM_UP_NOTICE_MINUTES }),
        body: t('matchWarmUp.body', {
          opponent: reminder.match.opponent,
          kickoffTime: reminder.match.kickoffTime,
        }),
        url: '/match-warm-up',
      };
    case 'headInjury':
      // Anyone can read a lock screen, so this text does not name the injury.
      return {
        title: t('headInjury.title'),
        body: t('headInjury.body'),
        url: '/head-injury/check',
      };
  }
}

export function toNotification(reminder: Reminder): ScheduledNotification {
  return { id: reminder.id, at: reminder.at, ...getContent(reminder) };
}
