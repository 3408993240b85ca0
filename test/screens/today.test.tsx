import { screen } from 'expo-router/testing-library';

import { createPlanInput, createWeekSummary } from '@test/factories/planning';
import {
  createCheckIn,
  createFixture,
  createSeason,
  createSession,
  createTeam,
} from '@test/factories/records';
import {
  createHeadInjuryEvent,
  createIllnessReport,
  createPainReport,
} from '@test/factories/safety';
import { pressButton } from '@test/support/pressControls';
import { advanceTime, renderApp, renderAppWithGames, syncApp } from '@test/support/renderApp';

describe('each kind of day', () => {
  test('a session day lists the main lifts', async () => {
    await renderAppWithGames();

    expect(screen.getByText('Back squat')).toBeOnTheScreen();
  });

  test('a session day starts the session', async () => {
    const app = await renderAppWithGames();

    await pressButton('Start session');

    expect(app.getPathname()).toMatch(/^\/session\//);
  });

  test('a club night names its time', async () => {
    await renderAppWithGames({
      now: '2026-10-13T08:00:00',
      records: { sessions: [createSession()] },
    });

    expect(screen.getByText('Today at 19:00')).toBeOnTheScreen();
  });

  test('a session on a club night is for the morning', async () => {
    await renderAppWithGames({
      now: '2026-10-15T08:00:00',
      records: { sessions: [createSession()] },
    });

    expect(screen.getByText('Morning · 2 days before the game')).toBeOnTheScreen();
  });

  test('the day before a game is a rest day', async () => {
    await renderAppWithGames({ now: '2026-10-16T08:00:00' });

    expect(screen.getByText(/^Game tomorrow/)).toBeOnTheScreen();
  });

  test('match day opens the match warm-up', async () => {
    const app = await renderAppWithGames({ now: '2026-10-17T08:00:00' });

    await pressButton('Match warm-up');

    expect(app.getPathname()).toBe('/match-warm-up');
  });

  test('after kick-off, match day leads to Safety', async () => {
    const app = await renderAppWithGames({ now: '2026-10-17T17:00:00' });

    await pressButton('Took a knock?');

    expect(app.getPathname()).toBe('/safety');
  });

  test('a club night links to the next session', async () => {
    await renderAppWithGames({
      now: '2026-10-13T08:00:00',
      records: { sessions: [createSession()] },
    });

    expect(screen.getByText('Next: Power primer on Thursday')).toBeOnTheScreen();
  });

  test('a finished session shows as done', async () => {
    await renderAppWithGames({ records: { sessions: [createSession()] } });

    expect(screen.getByText('Done today')).toBeOnTheScreen();
  });

  test('a break says when it ends', async () => {
    await renderAppWithGames({ now: '2026-12-21T08:00:00' });

    expect(screen.getByText('Season break until Sun 3 Jan')).toBeOnTheScreen();
  });

  test('pre-season counts down to the season', async () => {
    await renderAppWithGames({ now: '2026-08-31T08:00:00' });

    expect(screen.getByText('The season starts in 5 days')).toBeOnTheScreen();
  });

  test("after the season it asks for next season's dates", async () => {
    const app = await renderAppWithGames({ now: '2027-05-03T08:00:00' });

    await pressButton("Set next season's dates");

    expect(app.getPathname()).toBe('/settings/season');
  });

  test('with no fixtures it asks for games', async () => {
    const app = await renderAppWithGames({ records: { extraFixtures: [] } });

    await pressButton('Add games');

    expect(app.getPathname()).toBe('/fixtures/new');
  });
});

describe('a missed session', () => {
  const options = {
    now: '2026-10-14T08:00:00',
    records: { weekSummaries: [createWeekSummary(createPlanInput())] },
  };

  test('can be done today', async () => {
    await renderAppWithGames(options);

    await pressButton('Do it today');

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  test('can be skipped', async () => {
    await renderAppWithGames(options);

    await pressButton('Skip');

    expect(screen.queryByText('Not done on Monday')).toBeNull();
  });
});

describe('a red check-in', () => {
  const records = { checkIns: [createCheckIn({ colour: 'red' })] };

  test('moves the session to tomorrow', async () => {
    await renderAppWithGames({ records });

    await pressButton('Move to tomorrow');

    expect(screen.getByText('Strength is moved to tomorrow. Rest up today.')).toBeOnTheScreen();
  });

  test('swaps in the recovery version', async () => {
    await renderAppWithGames({ records });

    await pressButton('Recovery version');

    expect(screen.getByText('You chose the recovery version.')).toBeOnTheScreen();
  });

  test('does not offer a tomorrow that is the day before a game', async () => {
    await renderAppWithGames({
      now: '2026-10-15T08:00:00',
      records: { checkIns: [createCheckIn({ date: '2026-10-15', colour: 'red' })] },
    });

    expect(screen.getByRole('button', { name: 'Recovery version' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Move to tomorrow' })).toBeNull();
  });

  test.each(['Move to tomorrow', 'Recovery version'])(
    'Override after "%s" restores the session and marks the check-in',
    async (choice) => {
      const app = await renderAppWithGames({ records });
      await pressButton(choice);

      await pressButton('Override');

      await syncApp();
      expect(screen.getByText('Back squat')).toBeOnTheScreen();
      expect(app.api.listRecords('checkIns')).toMatchObject([{ overridden: true }]);
    },
  );
});

describe('safety and access', () => {
  test('a head injury takes the session away and marks the next game', async () => {
    await renderAppWithGames({
      records: { headInjuryEvents: [createHeadInjuryEvent('opened', 0, { time: '07:00' })] },
    });

    expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
    expect(screen.getByText('Not cleared')).toBeOnTheScreen();
  });

  test('a symptom check opened from Today ends on Safety', async () => {
    const app = await renderAppWithGames({
      records: { headInjuryEvents: [createHeadInjuryEvent('opened', 0, { time: '07:00' })] },
    });

    await pressButton(/Symptom check/);
    await pressButton('None of these');
    await pressButton('No symptoms');

    expect(app.getPathname()).toBe('/safety');
  });

  test('a player who has had no trial is offered one', async () => {
    const app = await renderAppWithGames({ account: { entitlement: null, hasUsedTrial: false } });

    await pressButton('Try it free');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('a head cold offers the recovery version', async () => {
    await renderAppWithGames({
      records: {
        illnessReports: [
          createIllnessReport({ symptoms: ['runnyNose'], reportedAt: '2026-10-12T06:00:00Z' }),
        ],
      },
    });

    await pressButton('Use it');

    expect(screen.getByText('You chose the recovery version.')).toBeOnTheScreen();
  });

  test('an unpaid player sees the next game and no exercises', async () => {
    await renderAppWithGames({ account: { entitlement: null } });

    expect(screen.getByText('Holt')).toBeOnTheScreen();
    expect(screen.queryByText('Back squat')).toBeNull();
  });
});

describe('the summary of the week', () => {
  test('says what a moved fixture changed', async () => {
    const team = createTeam();
    const fixture = createFixture();
    const app = await renderApp({ teams: [{ team, fixtures: [fixture] }] });
    await advanceTime(1000);

    app.api.saveTeam(team, [{ ...fixture, date: '2026-10-18' }]);
    await syncApp();

    expect(screen.getByText('Your game moved from Sat 17 Oct to Sun 18 Oct.')).toBeOnTheScreen();
    expect(screen.getByText('Power moves from Thursday to Friday.')).toBeOnTheScreen();
  });

  test('is stored for this week and the next', async () => {
    const app = await renderAppWithGames();

    await advanceTime(1000);

    expect(app.api.listRecords('weekSummaries').map(({ id }) => id)).toEqual([
      '2026-10-12',
      '2026-10-19',
    ]);
  });

  test("is not rewritten in answer to another phone's", async () => {
    const app = await renderAppWithGames();
    await advanceTime(1000);
    const otherSummary = createWeekSummary(
      createPlanInput({ seasons: [createSeason({ unavailableWeekdays: [0] })] }),
    );

    app.api.saveRecord('weekSummaries', otherSummary);
    await syncApp();
    await advanceTime(5000);

    expect(app.api.listRecords('weekSummaries')).toContainEqual(otherSummary);
  });
});

test('a session that pain has left with no exercise says to rest and cannot be started', async () => {
  const painReports = (['trunk', 'upperBack', 'knee'] as const).map((area) =>
    createPainReport({ id: area, area, score: 8 }),
  );

  await renderAppWithGames({ records: { painReports } });

  expect(screen.getByText('Pain rules out every exercise, so rest instead.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
});
