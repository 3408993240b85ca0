import { act, fireEvent, renderHook, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { planWeek } from '@/domain/planning/planWeek';
import { useSessionDrag } from '@/hooks/planning/useSessionDrag';
import { createPlanInput, getSession } from '@test/factories/planning';
import { TODAY } from '@test/factories/records';
import { advanceTime, renderAppWithGames, syncApp } from '@test/support/renderApp';

const ROW_HEIGHT = 60;
const mockReportRender = jest.fn();

/** Returns the module at `path` with its component inside a Profiler that reports each commit. */
function mockProfileComponent(path: string) {
  const name = path.split('/').at(-1);
  const Component = jest.requireActual(path)[name];
  const Profiled = (props: object) => (
    <Profiler id={name} onRender={() => mockReportRender(name)}>
      <Component {...props} />
    </Profiler>
  );
  return { [name]: Profiled };
}

jest.mock('@/components/matchWarmUp/CountdownRing', () =>
  mockProfileComponent('@/components/matchWarmUp/CountdownRing'),
);
jest.mock('@/components/progress/StrengthCard', () =>
  mockProfileComponent('@/components/progress/StrengthCard'),
);
jest.mock('@/components/session/player/ExerciseView', () =>
  mockProfileComponent('@/components/session/player/ExerciseView'),
);
jest.mock('@/components/session/player/RestTimer', () =>
  mockProfileComponent('@/components/session/player/RestTimer'),
);
jest.mock('@/components/today/WeekStrip', () =>
  mockProfileComponent('@/components/today/WeekStrip'),
);
jest.mock('@/components/ui/ScreenHeader', () =>
  mockProfileComponent('@/components/ui/ScreenHeader'),
);
jest.mock('@/components/week/WeekDays', () => mockProfileComponent('@/components/week/WeekDays'));

function pressControl(role: 'button' | 'tab', name: string | RegExp) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

/** Returns the name of the profiled component of each commit during `action`. */
async function listRenders(action: () => Promise<unknown>): Promise<string[]> {
  mockReportRender.mockClear();
  await action();
  return mockReportRender.mock.calls.flat();
}

describe('a session', () => {
  /** Leaves every profiled tab mounted beneath the session. */
  async function openFirstSet() {
    await renderAppWithGames();
    for (const tab of ['Progress', 'Week', 'Today']) await pressControl('tab', tab);
    await pressControl('button', 'Start session');
    await pressControl('button', 'Skip warm-up');
    await fireEvent.changeText(screen.getByLabelText(/^Weight/), '100');
    await syncApp();
  }

  async function logSet() {
    await pressControl('button', /^Log set at effort 7/);
    await advanceTime(0);
  }

  test('logging a set re-renders only the session', async () => {
    await openFirstSet();

    expect(new Set(await listRenders(logSet))).toEqual(new Set(['ExerciseView', 'RestTimer']));
  });

  test("the server's acknowledgement of a set re-renders nothing", async () => {
    await openFirstSet();
    await logSet();

    expect(await listRenders(syncApp)).toEqual([]);
  });

  test('a tick of the rest re-renders only the timer', async () => {
    await openFirstSet();
    await logSet();
    await advanceTime(5000);

    expect(await listRenders(() => advanceTime(1000))).toEqual(['RestTimer']);
  });
});

test('a tick of the match warm-up re-renders only its ring', async () => {
  await renderAppWithGames({ url: '/match-warm-up', now: '2026-10-17T14:25:05' });
  await advanceTime(5000);

  expect(await listRenders(() => advanceTime(1000))).toEqual(['CountdownRing']);
});

// The card itself moves on the UI thread, which Jest lacks. These cover what it reports to React.
describe('a drag', () => {
  /** Lifts a Monday session, and returns the function that moves its card to `cardY`. */
  async function liftSession() {
    const session = getSession(planWeek(createPlanInput(), TODAY), 'strength');
    const { result } = await renderHook(() => useSessionDrag(jest.fn()), {
      wrapper: ({ children }) => (
        <Profiler id="drag" onRender={() => mockReportRender('drag')}>
          {children}
        </Profiler>
      ),
    });
    for (const weekday of [0, 1]) result.current.setRowHeight(weekday, ROW_HEIGHT);
    const moveTo = (cardY: number) => act(async () => result.current.move(session, cardY));
    await moveTo(10);
    return moveTo;
  }

  test('within a day re-renders nothing', async () => {
    const moveTo = await liftSession();

    expect(await listRenders(() => moveTo(40))).toEqual([]);
  });

  test('onto another day re-renders once', async () => {
    const moveTo = await liftSession();

    expect(await listRenders(() => moveTo(ROW_HEIGHT + 10))).toEqual(['drag']);
  });
});
