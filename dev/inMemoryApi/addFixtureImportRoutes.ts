import type { ImportConfirmation, ImportPreview } from '@/types/fixtureImport';

import type { InMemoryApi } from './InMemoryApi';
import { ApiRefusal } from './InMemoryRouter';

/** Adds the import routes. They parse nothing: `getPreview` answers for the form that was sent. */
export function addFixtureImportRoutes(
  api: InMemoryApi,
  getPreview: (form: FormData) => ImportPreview,
): void {
  api.addRoute<FormData>('POST /teams/:teamId/fixture-import/preview', ({ body }) =>
    getPreview(body),
  );
  api.addRoute<ImportConfirmation>('POST /teams/:teamId/fixture-import', ({ parameters, body }) => {
    const state = api.teams.get(String(parameters.teamId));
    if (!state?.team.isOrganiser) throw new ApiRefusal(403, 'organiser_required');
    for (const id of body.removedIds) state.fixtures.set(id, null);
    api.saveTeam(state.team, body.fixtures);
  });
}
