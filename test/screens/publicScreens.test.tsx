import * as Linking from 'expo-linking';
import { fireEvent, screen } from 'expo-router/testing-library';

import { useGuidanceCountryStore } from '@/store/guidanceCountryStore';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { advanceTime, renderApp } from '@test/support/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'NZ' }] }));

beforeEach(() => {
  useGuidanceCountryStore.setState({ chosenCountry: null });
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
});

describe('public guidance', () => {
  test('takes the emergency number from the phone’s region when signed out', async () => {
    await renderApp({ url: '/guidance', isSignedIn: false });

    expect(await screen.findByRole('button', { name: 'Call 111' })).toBeOnTheScreen();
  });

  test('changes the numbers with the country', async () => {
    await renderApp({ url: '/guidance', isSignedIn: false });

    await pressButton(/^Numbers for/);
    await pressRadio('Australia');

    expect(await screen.findByRole('button', { name: 'Call 000' })).toBeOnTheScreen();
  });

  test('points to the local emergency number in an unlisted country', async () => {
    await renderApp({ url: '/guidance', account: { country: 'other' } });

    expect(await screen.findByText(/Call your local emergency number now/)).toBeOnTheScreen();
  });

  test('shows the number when the phone cannot dial', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler for tel:'));
    await renderApp({ url: '/guidance/support' });

    await pressButton('Call Samaritans on 116 123');

    expect(await screen.findByText(/The number is 116 123/)).toBeOnTheScreen();
  });

  test.each(['/guidance', '/guidance/stages', '/guidance/pain-and-illness', '/guidance/support'])(
    'shows the disclaimer on %s when signed out',
    async (url) => {
      const app = await renderApp({ url, isSignedIn: false });

      await screen.findByText('Eighty gives training guidance, not medical advice.');
      expect(app.getPathname()).toBe(url);
    },
  );
});

describe('coaching rules, signed out', () => {
  test('filters the list by a word', async () => {
    await renderApp({ url: '/rules', isSignedIn: false });

    await fireEvent.changeText(await screen.findByLabelText('Search the rules'), 'Copenhagen');

    expect(screen.getByText('Groin strength')).toBeOnTheScreen();
    expect(screen.queryByText('Lineout work')).toBeNull();
  });

  test('says so when no rule matches', async () => {
    await renderApp({ url: '/rules', isSignedIn: false });

    await fireEvent.changeText(await screen.findByLabelText('Search the rules'), '(cricket');

    expect(screen.getByText('No rule matches')).toBeOnTheScreen();
  });

  test("opens a source's DOI", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderApp({ url: '/rules/programme.calfStrength', isSignedIn: false });

    await pressButton(/^Open Calf muscle strain/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://doi.org/10.1136/bjsports-2016-097177');
  });

  test('says so when a DOI cannot be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler for https.'));
    await renderApp({ url: '/rules/programme.calfStrength', isSignedIn: false });

    await pressButton(/^Open Calf muscle strain/);
    await advanceTime(0);

    expect(screen.getByText(/Couldn't open the link/)).toBeOnTheScreen();
  });

  test('labels a rule with no source as coaching judgement', async () => {
    await renderApp({ url: '/rules/programme.lineoutRoles', isSignedIn: false });

    expect(await screen.findByText('Coaching judgement')).toBeOnTheScreen();
  });

  test('leads from an unknown rule to the list', async () => {
    const app = await renderApp({ url: '/rules/planning.unknown', isSignedIn: false });

    await pressButton('All coaching rules');

    expect(app.getPathname()).toBe('/rules');
  });
});
