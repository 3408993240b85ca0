import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useVideoPlayer } from 'expo-video';
import { EventEmitter } from 'node:events';

import type { components } from '@/types/api.generated';
import type { InMemoryApi } from '@dev/inMemoryApi/InMemoryApi';
import { createSaturdayFixtures, TODAY } from '@test/factories/records';
import { createPainReport } from '@test/factories/safety';
import { createTraining, toRecords } from '@test/factories/training';
import { pressButton } from '@test/support/pressControls';
import { renderApp } from '@test/support/renderApp';

const SQUAT_URL = '/exercise/backSquat';
const SQUAT_CUE = /sit down between your heels/;
const CLIP_LABEL = 'Demonstration of Back squat';

function addSquatClip(api: InMemoryApi) {
  const clipList: components['schemas']['ClipList'] = {
    clips: [{ id: 'clip', exerciseId: 'backSquat' }],
  };
  api.addRoute('GET /media', () => clipList);
}

/** Returns the emitter of the video player that the next clip gets. */
function mockVideoPlayer() {
  const emitter = new EventEmitter();
  const player = {
    status: 'loading',
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
  jest.mocked(useVideoPlayer).mockReturnValue(player as never);
  return emitter;
}

function createRecords(dates: string[]) {
  return toRecords(dates.map((date) => createTraining({ date, sets: [{}] })));
}

describe('exercise detail', () => {
  test('shows the cues when the server has no clip', async () => {
    await renderApp({ url: SQUAT_URL });

    expect(await screen.findByText(SQUAT_CUE)).toBeOnTheScreen();
    expect(screen.queryByLabelText(CLIP_LABEL)).toBeNull();
  });

  test('lights the trained areas on the body map', async () => {
    await renderApp({ url: '/exercise/nordicCurl' });

    expect(await screen.findByRole('img', { name: /Hamstring/ })).toBeOnTheScreen();
  });

  test('plays the clip that the server lists', async () => {
    mockVideoPlayer();
    await renderApp({ url: SQUAT_URL, prepareApi: addSquatClip });

    await screen.findByLabelText(CLIP_LABEL);

    expect(jest.mocked(useVideoPlayer).mock.lastCall?.[0]).toMatchObject({
      uri: 'http://localhost/media/clip',
    });
  });

  test('points to the cues when the clip fails', async () => {
    const emitter = mockVideoPlayer();
    await renderApp({ url: SQUAT_URL, prepareApi: addSquatClip });
    await screen.findByLabelText(CLIP_LABEL);

    await act(() => void emitter.emit('statusChange', { status: 'error' }));

    expect(screen.getByText(/The clip didn't load/)).toBeOnTheScreen();
    expect(screen.getByText(SQUAT_CUE)).toBeOnTheScreen();
  });

  test('says so when nothing is logged', async () => {
    await renderApp({ url: SQUAT_URL });

    expect(await screen.findByText(/Nothing logged yet/)).toBeOnTheScreen();
  });

  test('shows logged sets and the estimated max', async () => {
    await renderApp({ url: SQUAT_URL, records: createRecords(['2026-10-05']) });

    expect(await screen.findByText('100 kg × 5')).toBeOnTheScreen();
    expect(screen.getByText('117 kg')).toBeOnTheScreen();
  });

  test('reaches sessions from an earlier season on request', async () => {
    const dates = ['2025-11-03', '2026-09-21', '2026-09-28', '2026-10-05'];
    await renderApp({ url: SQUAT_URL, records: createRecords(dates) });

    await pressButton('Show earlier sessions');

    expect(screen.getByText('3 Nov 2025')).toBeOnTheScreen();
  });

  test('opens an alternative', async () => {
    const app = await renderApp({ url: SQUAT_URL });

    await fireEvent.press(await screen.findByText('Front squat'));

    expect(app.getPathname()).toBe('/exercise/frontSquat');
  });

  test('under a pain report, warns and lists only alternatives that spare the area', async () => {
    await renderApp({
      url: SQUAT_URL,
      records: { painReports: [createPainReport({ area: 'lowerBack' })] },
    });

    expect(await screen.findByText(/reported pain: Lower back/)).toBeOnTheScreen();
    expect(screen.queryByText('Front squat')).toBeNull();
  });

  test("opens the exercise's rule", async () => {
    const app = await renderApp({ url: '/exercise/nordicCurl' });

    await fireEvent.press(await screen.findByText('Nordic curls every week'));

    expect(app.getPathname()).toBe('/rules/programme.nordicCurls');
  });

  test('explains an unknown exercise', async () => {
    await renderApp({ url: '/exercise/tyreFlip' });

    expect(await screen.findByText('Exercise not found')).toBeOnTheScreen();
  });
});

describe("a session's exercise list", () => {
  function openStrengthPreview() {
    return renderApp({
      url: `/plan/${TODAY}:strength:0`,
      records: { extraFixtures: createSaturdayFixtures() },
    });
  }

  test('marks the protected work', async () => {
    await openStrengthPreview();

    expect(await screen.findByText('Never cut')).toBeOnTheScreen();
  });

  test("states a superset's rest once", async () => {
    await openStrengthPreview();

    expect(await screen.findByText('Superset · rest 2:00 between rounds')).toBeOnTheScreen();
  });

  test('opens an exercise', async () => {
    const app = await openStrengthPreview();

    await fireEvent.press(await screen.findByText('Nordic hamstring curl'));

    expect(app.getPathname()).toBe('/exercise/nordicCurl');
  });
});
