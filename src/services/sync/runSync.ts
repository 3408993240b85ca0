import { toApiError } from '@/services/api/errors';
import type { SyncApi, Versions } from '@/services/api/sync';
import type { Clock } from '@/services/clock';
import { COLLECTION_NAMES } from '@/store/player/collections';
import type { PlayerStore } from '@/store/player/openPlayerStore';
import type { Account } from '@/types/records';

import { pullCollection } from './pullCollection';
import { pullTeam } from './pullTeam';
import { pushCollection } from './pushCollection';
import { recoverFromRestore } from './recoverFromRestore';

export const LAST_SYNC_MARK = 'lastSyncedAt';
const ACCOUNT_MARK = 'account';
const RESTORE_MARK = 'restoredAt';

interface SyncContext {
  store: PlayerStore;
  api: SyncApi;
  clock: Clock;
  onAccountChange(account: Account): Promise<void>;
}

type SyncStep = () => Promise<void>;

/**
 * Runs `steps` in order and returns their server errors: a fault in one collection must not hold
 * up the others. Any failure that every later step would repeat is thrown.
 */
async function runSteps(steps: SyncStep[]): Promise<unknown[]> {
  const serverErrors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      const { status, code } = toApiError(error);
      // An unapproved minor's plan data stays queued until approval.
      if (code === 'approval_required') continue;
      // A 503 can be one collection's too: a head-injury push fails while its mail cannot be queued.
      if (status !== 500 && status !== 503) throw error;
      serverErrors.push(error);
    }
  }
  return serverErrors;
}

function listPullSteps(
  { store, api, onAccountChange }: SyncContext,
  versions: Versions,
): SyncStep[] {
  const steps: SyncStep[] = [];
  if (versions.account !== store.syncMarks.getRow(ACCOUNT_MARK)) {
    steps.push(async () => {
      await onAccountChange(await api.getAccount());
      store.syncMarks.setRow(ACCOUNT_MARK, versions.account);
    });
  }
  for (const name of COLLECTION_NAMES) {
    const isChanged = (versions.collections[name] ?? 0) > (store.syncMarks.getRow(name) ?? 0);
    if (isChanged) steps.push(() => pullCollection(store, api, name));
  }
  for (const [teamId, version] of Object.entries(versions.teams)) {
    if (version !== store.teams.getRow(teamId)?.cursor)
      steps.push(() => pullTeam(store, api, teamId));
  }
  return steps;
}

/** Pushes the queue, then pulls what changed. With nothing to do it makes one request. */
export async function runSync(context: SyncContext): Promise<void> {
  const { store, api, clock } = context;
  const pushErrors = await runSteps(
    COLLECTION_NAMES.map((name) => () => pushCollection(store, api, name)),
  );

  const versions = await api.getVersions();
  if (versions.restoredAt > (store.syncMarks.getRow(RESTORE_MARK) ?? 0)) {
    store.syncMarks.removeRow(ACCOUNT_MARK);
    await recoverFromRestore(store);
    store.syncMarks.setRow(RESTORE_MARK, versions.restoredAt);
    return runSync(context);
  }

  for (const teamId of Object.keys(store.teams.state.getState())) {
    if (!(teamId in versions.teams)) store.teams.removeRow(teamId);
  }
  const pullErrors = await runSteps(listPullSteps(context, versions));
  await store.olderResults.refresh();

  const [firstError] = [...pushErrors, ...pullErrors];
  if (firstError !== undefined) throw firstError;
  store.syncMarks.setRow(LAST_SYNC_MARK, clock.now().getTime());
}
