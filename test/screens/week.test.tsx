import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { createPlanInput, createWeekSummary } from '@test/factories/planning';
import { createFixture, createSeason, createSession, TODAY } from '@test/factories/records';
import { createHeadInjuryEvent } from '@test/factories/safety';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { advanceTime, type AppOptions, renderAppWithGames } from '@test/support/renderApp';

const ROW_HEIGHT = 60;
const STRENGTH_KEY = `${TODAY}:strength:0`;
const PREVIEW_URL = `/plan/${STRENGTH_KEY}`;
const HEAD_INJURY = { headInjuryEvents: [createHeadInjuryEvent('opened', 0, { time: '07:00' })] };

function openWeek(options: AppOptions = {}) {
  return renderAppWithGames({ url: '/week', ...options });
}

/** Drags Monday's strength session down by `dayCount` rows and releases it. */
async function dragStrength(dayCount: number) {
  for (const row of screen.getAllByLabelText(/^\w+day \d+ October$/)) {
    await fireEvent(row, 'layout', { nativeEvent: { layout: { height: ROW_HEIGHT } } });
  }
  const gesture = createGestureController(`drag-${STRENGTH_KEY}`);
  const event = { absoluteY: (dayCount + 0.5) * ROW_HEIGHT };
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(event);
    gesture.end(event);
  });
  await advanceTime(200);
}

describe('Week', () => {
  test('shows club nights, the game and the sessions on their days', async () => {
    await openWeek();

    const thursday = within(screen.getByLabelText('Thursday 15 October'));
    expect(thursday.getByText('Power primer')).toBeOnTheScreen();
    expect(thursday.getByText('Club training')).toBeOnTheScreen();
    expect(
      within(screen.getByLabelText('Saturday 17 October')).getByText('Holt (A)'),
    ).toBeOnTheScreen();
  });

  test('a drag to a legal day moves the session', async () => {
    await openWeek();

    await dragStrength(2);

    expect(screen.getByRole('button', { name: /^Strength, Wednesday/ })).toBeOnTheScreen();
  });

  test('a drag to the day before a game is refused with the reason', async () => {
    await openWeek();

    await dragStrength(4);

    expect(
      screen.getByText('No heavy legs the day before a game. Strength stays on Monday.'),
    ).toBeOnTheScreen();
  });

  test('"Move to…" moves a session without a drag', async () => {
    await openWeek();
    await pressButton('Move Strength to another day');

    await pressButton(/^Wednesday 14 October/);

    expect(screen.getByRole('button', { name: /^Strength, Wednesday/ })).toBeOnTheScreen();
  });

  test('Undo puts a moved session back', async () => {
    await openWeek();
    await dragStrength(2);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /^Strength, Monday/ })).toBeOnTheScreen();
  });

  test('prehab can be added on a free day', async () => {
    await openWeek();
    await pressButton('Add prehab');

    await pressButton(/^Wednesday 14 October/);

    expect(screen.getByRole('button', { name: /^Prehab, Wednesday/ })).toBeOnTheScreen();
  });

  test('Override lifts the cut before a big game', async () => {
    await openWeek({ records: { extraFixtures: [createFixture({ importance: 'big' })] } });

    await pressButton('Override');

    expect(screen.queryByText(/20% fewer sets/)).toBeNull();
  });

  test('the next week is one tap away', async () => {
    await openWeek();

    await pressButton('Next week');

    expect(screen.getByText('Shelford (H)')).toBeOnTheScreen();
  });

  test("Today's strip opens this week, whichever was open last", async () => {
    await openWeek({ url: '/week?start=2026-10-19' });
    await fireEvent.press(screen.getByRole('tab', { name: /Today/ }));

    await pressButton(/^This week/);

    expect(screen.getByText('12–18 Oct')).toBeOnTheScreen();
  });

  test('a week from months ago shows what was done and what was not', async () => {
    const records = {
      sessions: [createSession()],
      weekSummaries: [createWeekSummary(createPlanInput())],
    };

    await openWeek({
      url: `/week?start=${TODAY}`,
      now: '2027-04-12T08:00:00',
      account: {
        entitlement: { product: 'yearly', status: 'active', expiresAt: '2028-01-01T00:00:00Z' },
      },
      records,
    });

    expect(await screen.findByLabelText('Strength, Monday, Done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Power primer, Thursday, Not done')).toBeOnTheScreen();
  });

  test.each(['nonsense', '2026-10-14', '9999-01-04'])(
    'a link with start=%s opens this week',
    async (start) => {
      await openWeek({ url: `/week?start=${start}` });

      expect(screen.getByText('12–18 Oct')).toBeOnTheScreen();
    },
  );

  test('a head injury locks the sessions and marks club nights and the game', async () => {
    await openWeek({ records: HEAD_INJURY });

    expect(screen.getAllByText('Locked')).toHaveLength(3);
    expect(screen.getAllByText('Not cleared')).toHaveLength(3);
  });

  test('an unpaid player can open or move no session', async () => {
    await openWeek({ account: { entitlement: null } });

    expect(screen.queryByRole('button', { name: /Strength|Power primer/ })).toBeNull();
  });

  test('a link to a session shows an unpaid player the paywall and no exercise', async () => {
    await renderAppWithGames({ url: PREVIEW_URL, account: { entitlement: null } });

    expect(screen.getByText('Unlock your week')).toBeOnTheScreen();
    expect(screen.queryByText('Back squat')).toBeNull();
  });
});

describe('the session preview', () => {
  test('Home swaps the barbell for a backpack', async () => {
    await renderAppWithGames({ url: PREVIEW_URL });

    await pressRadio('Home');

    expect(screen.getByText('Backpack squat')).toBeOnTheScreen();
  });

  test('a skipped session can be put back', async () => {
    await renderAppWithGames({ url: PREVIEW_URL });
    await pressButton('Skip');

    await pressButton('Put it back');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  test('"Undo my changes" restores the length', async () => {
    await renderAppWithGames({ url: PREVIEW_URL });
    await pressRadio('45');

    await pressButton('Undo my changes');

    expect(screen.getByRole('radio', { name: '60' })).toBeChecked();
  });

  test('a link shows the lock, not the exercises or the paywall', async () => {
    await renderAppWithGames({
      url: PREVIEW_URL,
      account: { entitlement: null },
      records: HEAD_INJURY,
    });

    expect(screen.getByText('Training locked')).toBeOnTheScreen();
    expect(screen.queryByText('Back squat')).toBeNull();
  });

  test.each([`${TODAY}:speed:0`, 'nonsense'])(
    'a link to %s says that it is not in the plan',
    async (key) => {
      await renderAppWithGames({ url: `/plan/${key}` });

      expect(screen.getByText('Not in your plan')).toBeOnTheScreen();
    },
  );
});

describe('the season view', () => {
  test('lists each week with its game and sessions', async () => {
    await renderAppWithGames({ url: '/season' });

    expect(
      await screen.findByRole('button', { name: /^Week of 19 Oct\. Shelford \(H\)\. 2 sessions/ }),
    ).toBeOnTheScreen();
  });

  test('shows earlier weeks on request', async () => {
    await renderAppWithGames({ url: '/season' });

    await pressButton('Show 14 earlier weeks');

    expect(screen.getByText('Early pre-season')).toBeOnTheScreen();
  });

  test('steps back to an earlier season', async () => {
    const lastSeason = createSeason({
      preseasonStart: '2025-07-07',
      seasonStart: '2025-09-06',
      seasonEnd: '2026-04-25',
      breaks: [],
    });
    await renderAppWithGames({
      url: '/season',
      records: { seasons: [createSeason(), lastSeason] },
    });

    await pressButton('Previous season');

    expect(screen.getByText('6 Sep 2025 – 25 Apr 2026')).toBeOnTheScreen();
  });
});
