import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { addTeamRoutes } from '@dev/inMemoryApi/addTeamRoutes';
import { plainTokenStorage } from '@dev/tokenStorage.fake';
import { createFixture, createSaturdayFixtures, createTeam, TODAY } from '@test/factories/records';
import { createCaseEvents, createIllnessReport, createPainReport } from '@test/factories/safety';
import { createStartedSession, createTraining, toRecords } from '@test/factories/training';
import { loadNativeStyles } from '@test/support/loadNativeStyles';
import { advanceTime, type AppOptions, renderApp } from '@test/support/renderApp';

type HostElement = ReturnType<typeof screen.getByRole>;

const stylesByClassName = loadNativeStyles();

const training = createTraining();
const team = createTeam({ id: 'team', isOrganiser: true });
const activeCase = { records: { headInjuryEvents: createCaseEvents(1) } };

/** What a route needs, where its file's path and the default player are not enough to open it. */
const OPTIONS_BY_ROUTE: Record<string, AppOptions> = {
  '(app)/exercise/[id]': { url: '/exercise/backSquat' },
  '(app)/fixtures/[id]': {
    url: '/fixtures/extra',
    records: { extraFixtures: [createFixture({ id: 'extra' })] },
  },
  '(app)/head-injury/[id]': { ...activeCase, url: '/head-injury/case' },
  '(app)/head-injury/check': activeCase,
  '(app)/head-injury/clearance': activeCase,
  '(app)/head-injury/first-steps': activeCase,
  '(app)/head-injury/ruled-out': activeCase,
  '(app)/illness/[id]': {
    url: '/illness/illness',
    records: { illnessReports: [createIllnessReport()] },
  },
  '(app)/match-warm-up': { now: '2026-10-17T14:40:00' },
  '(app)/pain/[id]': { url: '/pain/pain', records: { painReports: [createPainReport()] } },
  '(app)/plan/[key]': { url: `/plan/${TODAY}:strength:0` },
  '(app)/session/[id]': {
    url: '/session/started',
    records: { sessions: [createStartedSession([], { id: 'started' })] },
  },
  '(app)/summary/[id]': { url: `/summary/${training.session.id}` },
  '(app)/teams/[id]': { url: '/teams/team' },
  '(auth)/verify': { url: '/verify?email=player@example.com', isSignedIn: false },
  '(auth)/welcome': { isSignedIn: false },
  '(onboarding)/onboarding': { records: { profile: [] } },
  '+not-found': { url: '/missing' },
  'club/[code]': { url: '/club/K7M2PXK7M2', isSignedIn: false },
  'first-sync': { prepareApi: (api) => void (api.isOffline = true) },
  'join/[code]': { url: '/join/K7M2PX', isSignedIn: false },
  'rules/[id]': { url: '/rules/readiness.baseline' },
  'unreadable-storage': {
    isSignedIn: false,
    services: {
      tokenStorage: {
        ...plainTokenStorage,
        readToken: () => Promise.reject(new Error('unreadable')),
      },
    },
  },
};

/** Layouts render around their routes, and `passkey` only redirects. */
const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !/(_layout|^passkey)\.tsx$/.test(path))
  .map((path) => path.replace('.tsx', ''));

function getDefaultUrl(route: string): string {
  return `/${route.replace(/\(\w+\)\//g, '').replace(/\/?index$/, '')}`;
}

async function renderRoute(route: string) {
  const { url = getDefaultUrl(route), records, ...options } = OPTIONS_BY_ROUTE[route] ?? {};
  const app = await renderApp({
    url,
    records: { ...toRecords([training]), ...records },
    teams: [{ team, fixtures: createSaturdayFixtures() }],
    prepareApi: addTeamRoutes,
    ...options,
  });
  await advanceTime(1000);
  return { pathname: app.getPathname(), expectedPathname: url.split('?')[0] };
}

function isHidden(element: HostElement | null): boolean {
  return element !== null && (element.props['aria-hidden'] || isHidden(element.parent));
}

/** VoiceOver reads an `accessible` view as one element, and offers nothing inside it. */
function isInsideAccessibleView({ parent }: HostElement): boolean {
  return parent !== null && (parent.props.accessible || isInsideAccessibleView(parent));
}

function getText(node: HostElement | string): string {
  if (typeof node === 'string') return node;
  return isHidden(node) ? '' : node.children.map(getText).join('');
}

/** Returns a line for each pressable that a screen reader cannot identify or reach. */
function listControlProblems(): string[] {
  const pressables = screen.container.queryAll(
    (element) => element.props.onClick !== undefined && !isHidden(element),
  );
  return pressables.flatMap((pressable) => {
    const { role, accessibilityRole, accessibilityLabel } = pressable.props;
    const name = accessibilityLabel ?? getText(pressable);
    if (pressable.type === 'TextInput') return [];
    if (!name) return [`A ${role} has no name.`];
    if (!(role ?? accessibilityRole)) return [`"${name}" has no role.`];
    return isInsideAccessibleView(pressable) ? [`"${name}" is inside an accessible view.`] : [];
  });
}

test.each(ROUTES)('%s renders, with a role and a name on every pressable', async (route) => {
  const { pathname, expectedPathname } = await renderRoute(route);

  expect(pathname).toBe(expectedPathname);
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(listControlProblems()).toEqual([]);
});

test('a colour class resolves to the theme’s colour on a phone', async () => {
  await renderRoute('(app)/(tabs)/index');

  expect(screen.getByRole('tab', { name: 'Week' })).toHaveStyle({
    backgroundColor: 'rgba(255, 255, 255, 1)',
    minHeight: 56,
  });
});

test('every class sets a style on a phone', () => {
  // Tailwind also makes rules for ordinary words in the source, such as `block` and `filter`.
  const emptyClassNames = Object.keys(stylesByClassName).filter(
    (className) => className.includes('-') && !stylesByClassName[className].length,
  );

  expect(emptyClassNames).toEqual([]);
});
