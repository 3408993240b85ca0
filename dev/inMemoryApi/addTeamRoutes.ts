import type { components } from '@/types/api.generated';
import type { Fixture, Team } from '@/types/records';

import type { InMemoryApi } from './InMemoryApi';
import { ApiRefusal } from './InMemoryRouter';

type Schemas = components['schemas'];

interface ListedTeam {
  team: Team;
  fixtures: Fixture[];
}

export const IN_MEMORY_PARTNER_CODE = 'HAR4CE79';
const IN_MEMORY_ORGANISER_CODE = 'ACDEF34679';
const IN_MEMORY_NEW_INVITE_CODE = 'R3TW9D';

function toClubSummary({ team }: ListedTeam): Schemas['ClubSummary'] {
  return { id: team.clubId, name: team.clubName, town: null };
}

/** Adds the club directory and joining. Each of `directory` is the one team of its club; the first is a partner. */
function addDirectoryRoutes(api: InMemoryApi, directory: ListedTeam[]): void {
  function findTeam(matches: (team: Team) => boolean): ListedTeam {
    const listedTeam = directory.find(({ team }) => matches(team));
    if (listedTeam === undefined) {
      throw new ApiRefusal(422, 'validation_failed', { code: 'No team has that code.' });
    }
    return listedTeam;
  }

  function joinTeam({ team, fixtures }: ListedTeam): Team {
    api.saveTeam(team, fixtures);
    return team;
  }

  api.addRoute('GET /clubs', (): Schemas['ClubList'] => ({ clubs: directory.map(toClubSummary) }));
  api.addRoute('GET /clubs/:clubId', ({ parameters }): Schemas['ClubDetail'] => {
    const listedTeam = findTeam((team) => team.clubId === parameters.clubId);
    const { id, name, memberCount } = listedTeam.team;
    const upcomingFixtureCount = listedTeam.fixtures.length;
    return {
      ...toClubSummary(listedTeam),
      teams: [{ id, name, memberCount, upcomingFixtureCount }],
    };
  });
  api.addRoute<Schemas['CodeSubmission']>(
    'POST /clubs/partner-offer',
    ({ body }): Schemas['PartnerOffer'] => ({
      club: toClubSummary(findTeam(() => body.code === IN_MEMORY_PARTNER_CODE)),
      includesFreeMonth: true,
    }),
  );
  api.addRoute<Schemas['CodeSubmission']>('POST /teams/join', ({ body }) =>
    joinTeam(findTeam((team) => team.inviteCode === body.code)),
  );
  api.addRoute<Schemas['NewMembership']>(
    'PUT /teams/:teamId/membership',
    ({ parameters, body }) => {
      if (body.partnerCode === IN_MEMORY_PARTNER_CODE) {
        const expiresAt = '2099-01-01T00:00:00Z';
        api.updateAccount({ entitlement: { product: 'clubMonth', status: 'active', expiresAt } });
      }
      return joinTeam(findTeam((team) => team.id === parameters.teamId));
    },
  );
  api.addRoute<Schemas['NewTeam']>('POST /teams', ({ body: { id, name, timeZone, club } }) => {
    const clubSummary =
      typeof club === 'string'
        ? toClubSummary(findTeam((team) => team.clubId === club))
        : { id, name: club.name };
    const team = {
      id,
      name,
      timeZone,
      clubId: clubSummary.id,
      clubName: clubSummary.name,
      inviteCode: IN_MEMORY_NEW_INVITE_CODE,
      isOrganiser: true,
      hasOrganiser: true,
      memberCount: 1,
    };
    return joinTeam({ team, fixtures: [] });
  });
}

/** Adds every club and team route. It enforces no role: the backend's tests cover those. */
export function addTeamRoutes(api: InMemoryApi, directory: ListedTeam[] = []): void {
  function updateTeam(teamId = '', changes: Partial<Team> = {}, fixtures: Fixture[] = []): Team {
    const state = api.teams.get(teamId);
    if (state === undefined) throw new ApiRefusal(404, 'not_found');
    const team = { ...state.team, ...changes };
    api.saveTeam(team, fixtures);
    return team;
  }

  addDirectoryRoutes(api, directory);
  api.addRoute<Schemas['TeamUpdate']>('PUT /teams/:teamId', ({ parameters, body }) =>
    updateTeam(parameters.teamId, body),
  );
  api.addRoute('DELETE /teams/:teamId/membership', ({ parameters }) => {
    api.teams.delete(String(parameters.teamId));
  });
  api.addRoute('POST /teams/:teamId/claim', ({ parameters }) =>
    updateTeam(parameters.teamId, { isOrganiser: true, hasOrganiser: true }),
  );
  api.addRoute('POST /teams/:teamId/invite-code', ({ parameters }) =>
    updateTeam(parameters.teamId, { inviteCode: IN_MEMORY_NEW_INVITE_CODE }),
  );
  api.addRoute('POST /teams/:teamId/organiser-code', (): Schemas['OrganiserCode'] => ({
    code: IN_MEMORY_ORGANISER_CODE,
    expiresAt: '2099-01-01T00:00:00Z',
  }));
  api.addRoute<Schemas['FixtureInput']>(
    'PUT /teams/:teamId/fixtures/:id',
    ({ parameters, body }) => {
      const fixture = { ...body, id: String(parameters.id) };
      updateTeam(parameters.teamId, {}, [fixture]);
      return fixture;
    },
  );
  api.addRoute('DELETE /teams/:teamId/fixtures/:id', ({ parameters }) => {
    api.teams.get(String(parameters.teamId))?.fixtures.set(String(parameters.id), null);
    updateTeam(parameters.teamId);
  });
}
