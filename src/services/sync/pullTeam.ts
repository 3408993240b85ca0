import type { SyncApi } from '@/services/api/sync';
import type { PlayerStore } from '@/store/player/openPlayerStore';

/** Applies the changes to a team and its fixtures since the stored cursor. */
export async function pullTeam(store: PlayerStore, api: SyncApi, teamId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const row = store.teams.getRow(teamId);
    const since = row?.cursor ?? 0;
    const page = await api.getFixtures(teamId, since);
    // The server sends the team's details to its members only.
    if (page.team === null) return store.teams.removeRow(teamId);
    // A pull from cursor 0 replaces the list: a restored server has no tombstone for what it lost.
    const knownFixtures = since === 0 ? [] : row?.fixtures;
    const fixturesById = new Map(knownFixtures?.map((fixture) => [fixture.id, fixture]));
    for (const { id, data } of page.records) {
      if (data === null) fixturesById.delete(id);
      else fixturesById.set(id, data);
    }
    store.teams.setRow(teamId, {
      team: page.team,
      fixtures: [...fixturesById.values()],
      cursor: page.cursor,
    });
    hasMore = page.hasMore;
  }
}
