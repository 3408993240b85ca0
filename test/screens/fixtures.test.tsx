import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import type { Fixture, Team } from '@/types/records';
import { addTeamRoutes } from '@dev/inMemoryApi/addTeamRoutes';
import { createFixture, createTeam } from '@test/factories/records';
import { createCaseEvents } from '@test/factories/safety';
import { createMixedFixtures } from '@test/factories/teams';
import { pressButton } from '@test/support/pressControls';
import {
  advanceTime,
  type App,
  confirmPickerValue,
  renderApp,
  syncApp,
} from '@test/support/renderApp';

const HOLT = createFixture();
const MEMBER_TEAM = createTeam();
const ORGANISED_TEAM = createTeam({ isOrganiser: true });

function renderFixtures(team: Team, fixtures: Fixture[] = [HOLT], url = '/fixtures') {
  return renderApp({ url, teams: [{ team, fixtures }], prepareApi: addTeamRoutes });
}

function listServerFixtures({ api }: App) {
  return [...api.teams.values()].flatMap(({ fixtures }) => [...fixtures.values()]);
}

describe('the list', () => {
  test('opens at the upcoming games', async () => {
    await renderFixtures(MEMBER_TEAM, createMixedFixtures());

    expect(await screen.findByText('Holt')).toBeOnTheScreen();
    expect(screen.queryByText('Sudbury')).toBeNull();
  });

  test('shows past games on request', async () => {
    await renderFixtures(MEMBER_TEAM, createMixedFixtures());

    await pressButton('Past games');

    expect(screen.getByText('Sudbury')).toBeOnTheScreen();
  });

  test('shows the last sync time while offline', async () => {
    const { api } = await renderFixtures(MEMBER_TEAM);
    api.isOffline = true;

    await advanceTime(125_000);
    await syncApp();

    expect(screen.getByText('Offline · last synced 2 minutes ago')).toBeOnTheScreen();
  });

  test('sends a player without a team to the finder', async () => {
    const app = await renderApp({ url: '/fixtures', prepareApi: addTeamRoutes });

    await pressButton('Find your team');

    expect(app.getPathname()).toBe('/teams/find');
  });

  test('marks games "Not cleared" during a head-injury case', async () => {
    await renderApp({
      url: '/fixtures',
      records: { extraFixtures: [HOLT], headInjuryEvents: createCaseEvents(1) },
    });

    expect(await screen.findByText('Not cleared')).toBeOnTheScreen();
  });

  test('shares the invite code with its link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderFixtures(MEMBER_TEAM);

    await pressButton('Invite teammates');
    await pressButton('Share invite');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('http://localhost/join/K7M2PX'),
    });
  });
});

describe("a player's own marks", () => {
  test('one tap marks a game as missing', async () => {
    const { api } = await renderFixtures(MEMBER_TEAM);

    await pressButton('Playing Holt on 17 Oct. Mark as missing');
    await syncApp();

    expect(api.listRecords('availability')).toEqual([
      { id: HOLT.id, status: 'missing', importance: null },
    ]);
  });

  test("marking a game as big leaves the team's fixture as it is", async () => {
    const app = await renderFixtures(ORGANISED_TEAM);
    await pressButton(/^Holt, /);

    await fireEvent.press(screen.getByRole('switch', { name: 'Big game for me' }));
    await syncApp();

    expect(app.api.listRecords('availability')).toMatchObject([{ importance: 'big' }]);
    expect(listServerFixtures(app)).toEqual([HOLT]);
  });

  test('an extra game is saved while offline', async () => {
    const { api } = await renderFixtures(MEMBER_TEAM);
    api.isOffline = true;
    await pressButton('Add a game');

    await fireEvent.changeText(screen.getByLabelText('Opponent'), 'Barbarians');
    await pressButton('Save');

    expect(await screen.findByText('Your extra game · 15:00')).toBeOnTheScreen();
  });
});

describe('a member', () => {
  test('is offered no edit of a team fixture', async () => {
    await renderFixtures(MEMBER_TEAM);

    await pressButton(/^Holt, /);

    expect(screen.queryByRole('button', { name: /Postpone game/ })).toBeNull();
  });

  test("cannot open a team fixture's form by its link", async () => {
    await renderFixtures(MEMBER_TEAM, [HOLT], `/fixtures/${HOLT.id}`);

    expect(await screen.findByText("You can't edit this game")).toBeOnTheScreen();
  });
});

describe('an organiser', () => {
  test('postpones a game', async () => {
    await renderFixtures(ORGANISED_TEAM);
    await pressButton(/^Holt, /);

    await pressButton(/Postpone game/);

    expect(await screen.findByText('Postponed')).toBeOnTheScreen();
  });

  test('undoes a cancellation', async () => {
    const app = await renderFixtures(ORGANISED_TEAM);
    await pressButton(/^Holt, /);
    await pressButton(/Cancel game/);

    await pressButton('Undo');

    expect(listServerFixtures(app)).toEqual([HOLT]);
  });

  test('deletes a game after confirming', async () => {
    await renderFixtures(ORGANISED_TEAM);
    await pressButton(/^Holt, /);
    await pressButton(/Delete game/);

    await pressButton(/Delete game/);

    expect(await screen.findByText('No games to come')).toBeOnTheScreen();
  });

  test('puts a postponed game back on by giving it a new date', async () => {
    const app = await renderFixtures(ORGANISED_TEAM, [{ ...HOLT, status: 'postponed' }]);
    await pressButton(/^Holt, /);
    await pressButton(/Set a new date/);

    await pressButton(/^Date/);
    await confirmPickerValue('2026-11-21');
    await pressButton('Save');

    expect(listServerFixtures(app)).toEqual([{ ...HOLT, date: '2026-11-21' }]);
  });
});

describe('the form', () => {
  test('asks for the opponent at its field', async () => {
    await renderFixtures(ORGANISED_TEAM, [], '/fixtures/new');

    await pressButton('Save');

    expect(screen.getByText("Enter who you're playing.")).toBeOnTheScreen();
  });

  test('refuses a pasted tab in an extra game, which the server would reject', async () => {
    await renderApp({ url: '/fixtures/new' });
    await fireEvent.changeText(screen.getByLabelText('Opponent'), 'Holt\t15:00');

    await pressButton('Save');

    expect(screen.getByText('Remove line breaks and hidden characters.')).toBeOnTheScreen();
  });

  test('adds the next game a week later at the other venue', async () => {
    const app = await renderFixtures(ORGANISED_TEAM, [], '/fixtures/new');

    for (const opponent of ['Holt', 'Ely']) {
      await fireEvent.changeText(screen.getByLabelText('Opponent'), opponent);
      await pressButton('Save and add another');
    }

    expect(listServerFixtures(app)).toMatchObject([
      { opponent: 'Holt', date: '2026-10-17', home: true },
      { opponent: 'Ely', date: '2026-10-24', home: false },
    ]);
  });

  test('keeps the text after a failed save', async () => {
    const { api } = await renderFixtures(ORGANISED_TEAM, [], '/fixtures/new');
    api.isOffline = true;

    await fireEvent.changeText(screen.getByLabelText('Opponent'), 'Holt');
    await pressButton('Save');

    expect(await screen.findByText(/We can't reach Eighty/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Holt');
  });

  test('retries a failed save under the same id', async () => {
    const { api } = await renderFixtures(ORGANISED_TEAM, [], '/fixtures/new');
    api.refuseRoute('PUT /teams/:teamId/fixtures/:id', 503, 'unavailable');
    await fireEvent.changeText(screen.getByLabelText('Opponent'), 'Holt');
    await pressButton('Save');

    await pressButton('Save');

    const requests = api.requestLog.filter((line) => line.startsWith('PUT /teams'));
    expect(requests).toEqual([requests[0], requests[0]]);
  });
});
