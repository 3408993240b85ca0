import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from 'react-native';

import { showToast } from '@/store/toastStore';
import { addTeamRoutes } from '@dev/inMemoryApi/addTeamRoutes';
import { createFakeNotifications } from '@dev/notifications.fake';
import { pressButton, pressRadio } from '@test/support/pressControls';
import { advanceTime, renderApp } from '@test/support/renderApp';

/** Returns notifications that report a tap on subscription, as they do when that tap launched the app. */
function createLaunchingTap(url: string) {
  const notifications = createFakeNotifications('granted');
  notifications.subscribeToTaps = (listener) => {
    listener(url);
    return () => undefined;
  };
  return notifications;
}

async function openLink(url: string) {
  await act(() => router.navigate(url));
  await advanceTime(1000);
}

function countTabBars(): number {
  return screen.queryAllByRole('tab', { name: 'Today', includeHiddenElements: true }).length;
}

/** Returns the function that presses Android's back button, which calls the latest listener first. */
function spyOnBackButton() {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].reverse().some((listener) => listener()));
}

afterEach(async () => {
  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  jest.restoreAllMocks();
});

describe('links and notifications', () => {
  test('a notification that launches the app opens its screen', async () => {
    const app = await renderApp({ services: { notifications: createLaunchingTap('/check-in') } });

    await advanceTime(1000);

    expect(app.getPathname()).toBe('/check-in');
  });

  test('a screen opened by a launching notification has Today beneath it', async () => {
    await renderApp({ services: { notifications: createLaunchingTap('/check-in') } });
    await advanceTime(1000);

    await act(() => router.back());

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('an invite link that launches the app has Today beneath it', async () => {
    const app = await renderApp({ url: '/join/K7M2PX', prepareApi: addTeamRoutes });
    await advanceTime(1000);

    await act(() => router.back());

    expect(app.getPathname()).toBe('/');
  });

  test('an invite link opened in a running app mounts no second set of tabs', async () => {
    const app = await renderApp({ prepareApi: addTeamRoutes });

    await openLink('/join/K7M2PX');

    expect({ pathname: app.getPathname(), tabBarCount: countTabBars() }).toEqual({
      pathname: '/teams/find',
      tabBarCount: 1,
    });
  });

  test('a notification tapped over a public screen mounts no second set of tabs', async () => {
    const app = await renderApp();
    await openLink('/guidance');

    await act(() => app.services.notifications.emitTap('/check-in'));
    await advanceTime(1000);

    expect({ pathname: app.getPathname(), tabBarCount: countTabBars() }).toEqual({
      pathname: '/check-in',
      tabBarCount: 1,
    });
  });

  test('the passkey redirect returns to the screen that started it', async () => {
    const app = await renderApp({ url: '/settings/passkeys' });

    await openLink('/passkey?result=registered');

    expect(app.getPathname()).toBe('/settings/passkeys');
  });

  test('the passkey redirect opens Welcome when it launches a signed-out app', async () => {
    const app = await renderApp({ url: '/passkey?code=expired', isSignedIn: false });

    await advanceTime(1000);

    expect(app.getPathname()).toBe('/welcome');
  });
});

test('Today shows the new day on return from the background', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  await renderApp({ now: '2026-10-12T23:00:00' });
  jest.setSystemTime(new Date('2026-10-13T07:00:00'));

  await act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('Tuesday 13 October')).toBeOnTheScreen();
});

test('Today shows the new day when midnight passes with the app open', async () => {
  await renderApp({ now: '2026-10-12T23:59:50' });

  await advanceTime(30_000);

  expect(screen.getByText('Tuesday 13 October')).toBeOnTheScreen();
});

test('a screen reader speaks a field’s error when it appears', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp({ url: '/fixtures/new' });

  await pressButton('Save');
  await advanceTime(0);

  expect(announce).toHaveBeenLastCalledWith("Enter who you're playing.");
});

test('a toast shows above an open keyboard', async () => {
  await renderApp();
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  await act(() => showToast({ message: 'Saved' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 396 });
});

if (Platform.OS === 'android') {
  test('Android’s back button opens the previous step of a form', async () => {
    const pressBack = spyOnBackButton();
    await renderApp({ url: '/pain/report' });
    await pressRadio('Knee');
    await pressButton('Continue');
    await screen.findByText('Step 2 of 3');

    await pressBack();

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });
}
