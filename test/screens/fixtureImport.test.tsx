import { getDocumentAsync } from 'expo-document-picker';
import { fireEvent, screen } from 'expo-router/testing-library';

import type { ImportPreview } from '@/types/fixtureImport';
import type { Fixture } from '@/types/records';
import { addFixtureImportRoutes } from '@dev/inMemoryApi/addFixtureImportRoutes';
import { ApiRefusal } from '@dev/inMemoryApi/InMemoryRouter';
import { createChange, createPreview, createRowError } from '@test/factories/fixtureImport';
import { createFixture, createTeam } from '@test/factories/records';
import { pressButton, pressCheckbox, pressRadio } from '@test/support/pressControls';
import { renderApp } from '@test/support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CONFIRM_ROUTE = 'POST /teams/:teamId/fixture-import';
const PASTED_TEXT = 'Sat 17 Oct Holt (A)';
const HOLT = createFixture({ opponent: 'Holt', date: '2026-10-17' });
const ELY = createFixture({ opponent: 'Ely', date: '2026-10-24' });
const NEW_GAMES = createPreview({
  changes: [createChange({ fixture: HOLT }), createChange({ fixture: ELY })],
});

function renderImport(
  getPreview: (form: FormData) => ImportPreview = () => NEW_GAMES,
  fixtures: Fixture[] = [],
) {
  return renderApp({
    url: '/fixtures/import',
    teams: [{ team: createTeam({ isOrganiser: true }), fixtures }],
    prepareApi: (api) => addFixtureImportRoutes(api, getPreview),
  });
}

async function pasteList() {
  await fireEvent.changeText(await screen.findByLabelText('Or paste the list'), PASTED_TEXT);
  await pressButton('Preview games');
}

async function chooseFile(size: number) {
  const asset = { uri: 'file:///cache/club.csv', name: 'club.csv', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await pressButton('Choose a file');
}

describe('the source', () => {
  test('is closed to a player who organises no team', async () => {
    await renderApp({ url: '/fixtures/import', teams: [{ team: createTeam(), fixtures: [] }] });

    expect(await screen.findByText('For organisers')).toBeOnTheScreen();
  });

  test('asks for a list when nothing is pasted', async () => {
    await renderImport();

    await pressButton('Preview games');

    expect(await screen.findByText(/^Paste your fixtures here/)).toBeOnTheScreen();
  });

  test('uploads a chosen file', async () => {
    await renderImport((form) => (form.has('file') ? NEW_GAMES : createPreview({ changes: [] })));

    await chooseFile(1000);

    expect(await screen.findByRole('button', { name: 'Add 2 games' })).toBeOnTheScreen();
  });

  test('refuses a file over the limit before uploading it', async () => {
    await renderImport();

    await chooseFile(3_000_000);

    expect(await screen.findByText('That is larger than the limit of 2 MB.')).toBeOnTheScreen();
  });

  test('retries the same text after a failure offline', async () => {
    const { api } = await renderImport();
    api.isOffline = true;
    await pasteList();
    await screen.findByRole('button', { name: 'Try again' });
    api.isOffline = false;

    await pressButton('Try again');

    expect(await screen.findByText('Holt')).toBeOnTheScreen();
  });

  test('offers to read month-first dates', async () => {
    await renderImport((form) => {
      if (form.get('isMonthFirst') === 'true') return NEW_GAMES;
      throw new ApiRefusal(422, 'dates_month_first', { file: 'Row 2 has the month first.' });
    });
    await pasteList();

    await pressButton('Read dates month first');

    expect(await screen.findByText('Holt')).toBeOnTheScreen();
  });

  test('keeps the pasted text after going back from the preview', async () => {
    await renderImport();
    await pasteList();

    await pressButton('Back');

    expect(screen.getByLabelText('Or paste the list')).toHaveDisplayValue(PASTED_TEXT);
  });
});

describe('the preview', () => {
  test('says that ambiguous dates were read day first, and switches to month first', async () => {
    await renderImport((form) =>
      createPreview({
        assumedDateOrder: form.get('isMonthFirst') === 'true' ? 'month_first' : 'day_first',
      }),
    );
    await pasteList();
    await screen.findByText(/We read the day first/);

    await pressButton('Read dates month first');

    expect(await screen.findByText(/We read the month first/)).toBeOnTheScreen();
  });

  test('follows the choice of team', async () => {
    const teams = ['Otters', 'Badgers'].map((name) => ({ name, gameCount: 2 }));
    await renderImport((form) =>
      form.get('teamName') === 'Badgers'
        ? { ...NEW_GAMES, teams, teamName: 'Badgers' }
        : createPreview({ teams, changes: [] }),
    );
    await pasteList();

    await pressRadio('Badgers');
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: /^Games for Badgers/ })).toBeOnTheScreen();
  });

  test('says what changed about a game', async () => {
    const fixture = { ...HOLT, date: '2026-10-31', home: true };
    const changes = [createChange({ kind: 'changed', fixture, previous: HOLT })];
    await renderImport(() => createPreview({ changes }));

    await pasteList();

    expect(await screen.findByText('Moved from Sat 17 Oct · Now at home')).toBeOnTheScreen();
  });

  test('names an unreadable row and its cause', async () => {
    await renderImport(() => createPreview({ rowErrors: [createRowError(7)] }));

    await pasteList();

    expect(await screen.findByText("Row 7: we can't read the date")).toBeOnTheScreen();
  });

  test('says that an empty file has no fixtures', async () => {
    await renderImport(() => createPreview({ changes: [] }));

    await pasteList();

    expect(await screen.findByText('No fixtures found')).toBeOnTheScreen();
  });

  test('says when the list is already up to date', async () => {
    const changes = [createChange({ kind: 'unchanged', isTicked: false })];
    await renderImport(() => createPreview({ changes }));

    await pasteList();

    expect(await screen.findByText(/already has all of these games/)).toBeOnTheScreen();
  });

  test('includes games outside the season on request', async () => {
    await renderImport((form) =>
      form.has('startDate') ? createPreview({ changes: [], outsideSeasonCount: 2 }) : NEW_GAMES,
    );
    await pasteList();

    await pressButton('Include every date');

    expect(await screen.findByText('Holt')).toBeOnTheScreen();
  });

  test('keeps an unticked game unticked after a shift', async () => {
    await renderImport();
    await pasteList();
    await pressCheckbox(/^Ely/);

    await pressButton('Shift kick-offs');
    await pressButton('15 minutes later');
    await pressButton('Use these times');

    await screen.findByRole('button', { name: 'Kick-offs 15 min later' });
    expect(screen.getByRole('checkbox', { name: /^Ely/ })).not.toBeChecked();
  });

  test('mounts only the first rows of a long list', async () => {
    const changes = Array.from({ length: 500 }, () => createChange());
    await renderImport(() => createPreview({ changes }));

    await pasteList();

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
  });
});

describe('confirming', () => {
  test('shows only the ticked games in the fixture list', async () => {
    await renderImport();
    await pasteList();
    await pressCheckbox(/^Ely/);

    await pressButton('Add 1 game');

    expect(await screen.findByRole('button', { name: /^Holt, / })).toBeOnTheScreen();
    expect(screen.queryByText('Ely')).toBeNull();
  });

  test('removes a game that is no longer listed', async () => {
    const changes = [createChange({ kind: 'removed', fixture: ELY })];
    await renderImport(() => createPreview({ changes }), [ELY]);
    await pasteList();

    await pressButton('Save 1 change');

    expect(await screen.findByText('No games to come')).toBeOnTheScreen();
  });

  test('keeps the preview after a failed save', async () => {
    const { api } = await renderImport();
    await pasteList();
    api.refuseRoute(CONFIRM_ROUTE, 503, 'unavailable');

    await pressButton('Add 2 games');

    expect(await screen.findByText(/can't reach/i)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Holt/ })).toBeChecked();
  });

  test('compares again when another organiser has changed the list', async () => {
    const getPreview = jest.fn(() => createPreview()).mockReturnValueOnce(NEW_GAMES);
    const { api } = await renderImport(getPreview);
    api.refuseRoute(CONFIRM_ROUTE, 409, 'fixtures_changed');
    await pasteList();

    await pressButton('Add 2 games');

    expect(await screen.findByRole('button', { name: 'Add 1 game' })).toBeOnTheScreen();
    expect(screen.getByText(/^Another organiser changed the list/)).toBeOnTheScreen();
  });
});
