import { fireEvent, screen } from 'expo-router/testing-library';

import { usePendingCodeStore } from '@/store/pendingCodeStore';
import type { Team } from '@/types/records';
import { addTeamRoutes, IN_MEMORY_PARTNER_CODE } from '@dev/inMemoryApi/addTeamRoutes';
import { createFixture, createSeason, createTeam } from '@test/factories/records';
import { pressButton, pressCheckbox, pressRadio } from '@test/support/pressControls';
import { type AppOptions, confirmPickerValue, renderApp, syncApp } from '@test/support/renderApp';

const RIVERSIDE = { team: createTeam(), fixtures: [createFixture()] };

function renderWithDirectory(options: AppOptions = {}) {
  return renderApp({
    url: '/teams/find',
    prepareApi: (api) => addTeamRoutes(api, [RIVERSIDE]),
    ...options,
  });
}

function renderTeam(overrides: Partial<Team>) {
  const team = createTeam(overrides);
  return renderWithDirectory({ url: `/teams/${team.id}`, teams: [{ team, fixtures: [] }] });
}

async function submitCode(code: string) {
  await pressRadio('I have a code');
  await fireEvent.changeText(screen.getByLabelText('Invite or club code'), code);
  await pressButton('Join team');
}

afterEach(() => usePendingCodeStore.setState({ code: null }));

describe('finding a team', () => {
  test('joins a team picked from a misspelt search', async () => {
    await renderWithDirectory();

    await fireEvent.changeText(screen.getByLabelText('Search for your club'), 'riversde');
    await pressButton(/Riverside RFC/);
    await pressButton(/1st XV/);

    expect(await screen.findByText('Holt')).toBeOnTheScreen();
  });

  test('joins with a code typed in lower case with a space', async () => {
    await renderWithDirectory();

    await submitCode('k7m 2px');

    expect(await screen.findByText('Holt')).toBeOnTheScreen();
  });

  test('shows an unknown code at its field', async () => {
    await renderWithDirectory();

    await submitCode('AAAAAA');

    expect(await screen.findByText('No team has that code.')).toBeOnTheScreen();
  });

  test('says when there have been too many tries', async () => {
    const { api } = await renderWithDirectory();
    api.refuseRoute('POST /teams/join', 429, 'rate_limited');

    await submitCode('K7M2PX');

    expect(await screen.findByText(/That's a lot of tries/)).toBeOnTheScreen();
  });

  test('loads the clubs on a retry', async () => {
    const { api } = await renderApp({ url: '/teams/find' });
    await screen.findByText("Clubs didn't load");
    addTeamRoutes(api);

    await pressButton('Try again');

    expect(await screen.findByText('Add your club')).toBeOnTheScreen();
  });

  test('warns that a new club is nearly a duplicate', async () => {
    await renderWithDirectory();
    await pressButton(/Add your club/);

    await fireEvent.changeText(screen.getByLabelText('Club name'), 'Riversde Rugby Club');

    expect(await screen.findByText('Is it already here?')).toBeOnTheScreen();
  });

  test('creates a club and team', async () => {
    await renderWithDirectory();
    await pressButton(/Add your club/);

    await fireEvent.changeText(screen.getByLabelText('Club name'), 'Quayside RFC');
    await pressButton('Vets');
    await pressButton('Create team');

    expect(await screen.findByText('Quayside RFC · Vets')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('an invite link fills in its code', async () => {
    await renderWithDirectory({ url: '/join/k7m2px' });

    expect(await screen.findByLabelText('Invite or club code')).toHaveDisplayValue('K7M2PX');
  });

  test('a link opened before sign-in is kept', async () => {
    await renderWithDirectory({ url: '/join/K7M2PX', isSignedIn: false });

    expect(await screen.findByText("You're invited")).toBeOnTheScreen();
    expect(usePendingCodeStore.getState().code).toBe('K7M2PX');
  });

  test('a truncated link says that it is broken', async () => {
    await renderWithDirectory({ url: '/join/K7M' });

    expect(await screen.findByText('That link is broken')).toBeOnTheScreen();
  });

  test("joining through a club's link sends its code for the free month", async () => {
    const { api } = await renderWithDirectory({ url: `/club/${IN_MEMORY_PARTNER_CODE}` });

    await pressButton('Open my club');
    await pressButton(/1st XV/);

    expect(api.account.entitlement?.product).toBe('clubMonth');
  });
});

describe('managing a team', () => {
  test('leaving removes it from the list', async () => {
    await renderWithDirectory({ url: '/teams', teams: [RIVERSIDE] });
    await pressButton(/Riverside RFC/);

    await pressButton('Leave team');
    await pressButton('Leave');

    expect(await screen.findByText('No team yet')).toBeOnTheScreen();
  });

  test("a member sees none of the organiser's tools", async () => {
    await renderTeam({ isOrganiser: false });

    expect(await screen.findByText('K7M 2PX')).toBeOnTheScreen();
    expect(screen.queryByText('Replace the invite code')).toBeNull();
  });

  test('a member claims a team without an organiser', async () => {
    await renderTeam({ hasOrganiser: false });

    await pressButton("I'll organise it");

    expect(await screen.findByText('Add a co-organiser')).toBeOnTheScreen();
  });

  test('an organiser replaces the invite code', async () => {
    await renderTeam({ isOrganiser: true });

    await pressButton(/Replace the invite code/);
    await pressButton('Replace code');

    expect(await screen.findByText('R3T W9D')).toBeOnTheScreen();
  });

  test('an organiser gets a code for a co-organiser', async () => {
    await renderTeam({ isOrganiser: true });

    await pressButton(/Add a co-organiser/);
    await pressButton('Make a code');

    expect(await screen.findByText('ACDEF 34679')).toBeOnTheScreen();
  });

  test('an organiser renames the team', async () => {
    await renderTeam({ isOrganiser: true });
    await pressButton(/Team details/);

    await fireEvent.changeText(screen.getByLabelText('Team name'), 'Lions');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Lions' })).toBeOnTheScreen();
  });
});

describe('season settings', () => {
  test('saves a new training night', async () => {
    const { api } = await renderApp({ url: '/settings/season' });

    await pressCheckbox('Club training nights, Friday');
    await pressButton('Save season');
    await syncApp();

    expect(api.listRecords('seasons')).toMatchObject([
      { trainingNights: [{ weekday: 1 }, { weekday: 3 }, { weekday: 4, time: '19:00' }] },
    ]);
  });

  test('shows a last game before the first at its field', async () => {
    await renderApp({ url: '/settings/season' });

    await pressButton(/^Last game/);
    await confirmPickerValue('2026-04-24');
    await pressButton('Save season');

    expect(screen.getByText('The last game must come after the first.')).toBeOnTheScreen();
  });

  test('adds the next season and keeps the last one', async () => {
    const { api } = await renderApp({ url: '/settings/season?season=next' });

    await pressButton('Save season');
    await syncApp();

    const startDates = api.listRecords('seasons').map((season) => season.seasonStart);
    expect(startDates).toEqual(['2026-09-05', '2027-09-04']);
  });

  test('deletes a season that has not begun', async () => {
    const nextSeason = createSeason({
      preseasonStart: '2027-07-05',
      seasonStart: '2027-09-04',
      seasonEnd: '2028-04-22',
    });
    const records = { seasons: [createSeason(), nextSeason] };
    const { api } = await renderApp({ url: '/settings/season?season=next', records });

    await pressButton('Delete this season');
    await pressButton('Delete');
    await syncApp();

    expect(api.listRecords('seasons')).toMatchObject([{ seasonStart: '2026-09-05' }]);
  });
});
