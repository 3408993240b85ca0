import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeNotifications } from '@dev/notifications.fake';
import { createCheckIn, createFixture } from '@test/factories/records';
import { createHeadInjuryEvent } from '@test/factories/safety';
import { pressButton } from '@test/support/pressControls';
import {
  advanceTime,
  type AppOptions,
  confirmPickerValue,
  renderApp,
  renderAppWithGames,
  syncApp,
} from '@test/support/renderApp';

describe('reminders', () => {
  async function switchReminder(name: string) {
    await fireEvent.press(await screen.findByRole('switch', { name }));
    await advanceTime(100);
  }

  function openReminders(options: AppOptions = {}) {
    return renderAppWithGames({ url: '/settings/reminders', ...options });
  }

  test('ask for no permission until one is switched on', async () => {
    const app = await openReminders();

    expect(app.services.notifications.permission).toBe('undetermined');
  });

  test('schedule the check-in at the time that the player picks', async () => {
    const app = await openReminders();
    await switchReminder('Morning check-in');

    await pressButton(/^Check-in time/);
    await confirmPickerValue('06:15');

    expect(app.services.notifications.scheduled.reminders[0]).toMatchObject({
      at: new Date('2026-10-13T06:15:00'),
      url: '/check-in',
    });
  });

  test('are cleared when the last one is switched off', async () => {
    const app = await openReminders();
    await switchReminder('Sessions');

    await switchReminder('Sessions');

    expect(app.services.notifications.scheduled.reminders).toEqual([]);
  });

  test('follow a change of kick-off time', async () => {
    const fixture = createFixture({ kickoffTime: '15:00' });
    const app = await openReminders({ records: { extraFixtures: [fixture] } });
    await switchReminder('Match warm-up');

    app.api.saveRecord('extraFixtures', { ...fixture, kickoffTime: '14:00' });
    await syncApp();

    expect(app.services.notifications.scheduled.reminders).toMatchObject([
      { at: new Date('2026-10-17T13:15:00'), body: 'Kick-off against Holt is at 14:00.' },
    ]);
  });

  test('for sessions give way to the symptom check when a head injury locks training', async () => {
    const app = await openReminders();
    await switchReminder('Sessions');

    app.api.saveRecord('headInjuryEvents', createHeadInjuryEvent('opened', -1));
    await syncApp();

    expect(new Set(app.services.notifications.scheduled.reminders.map(({ url }) => url))).toEqual(
      new Set(['/head-injury/check']),
    );
  });

  test("point to the phone's settings when permission is denied", async () => {
    await openReminders({ services: { notifications: createFakeNotifications('denied') } });

    await switchReminder('Morning check-in');

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('start from the offer on the check-in result', async () => {
    const app = await renderAppWithGames({
      url: '/check-in',
      records: { checkIns: [createCheckIn()] },
    });

    await pressButton('Remind me');
    await advanceTime(100);

    expect(app.services.notifications.scheduled.reminders[0]?.id).toBe('checkIn:2026-10-13');
  });

  test('are not offered again once declined', async () => {
    const app = await renderAppWithGames({
      url: '/check-in',
      records: { checkIns: [createCheckIn()] },
    });
    await pressButton('No thanks');

    await app.restart('/check-in');

    expect(await screen.findByText('Your readiness')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull();
  });
});

describe('notification timing', () => {
  function createLateNotifications() {
    return Object.assign(createFakeNotifications('granted'), { hasExactTiming: false });
  }

  test('Reminders warns when the phone may deliver alerts late', async () => {
    await renderApp({
      url: '/settings/reminders',
      services: { notifications: createLateNotifications() },
    });

    expect(await screen.findByText('Alerts may arrive late')).toBeOnTheScreen();
  });

  test('the warning goes once on-time alerts are allowed', async () => {
    await renderApp({
      url: '/settings/reminders',
      services: { notifications: createLateNotifications() },
    });

    await pressButton('Allow on-time alerts');
    await advanceTime(100);

    expect(screen.queryByText('Alerts may arrive late')).toBeNull();
  });
});
