import { type CollectionName, getPartition, SINGLE_PARTITION } from '@/store/player/collections';
import type { Account, Collections } from '@/types/records';
import { createProfile, createSaturdayFixtures, createSeason } from '@test/factories/records';

import { API_URL } from './environment';

export interface Player {
  token: string;
  account: Account;
}

export type Records = { [Name in CollectionName]?: Collections[Name][] };

interface PlayerOptions extends Partial<
  Pick<Account, 'firstName' | 'dateOfBirth' | 'country' | 'approval'>
> {
  entitlement?: 'trial' | 'active' | 'expired' | null;
  /** `profile` and `seasons` default to one of each. */
  records?: Records;
}

/** Calls the real backend, for example `callApi(player, 'POST /teams/join', { code })`. */
export async function callApi(player: Player | null, route: string, body?: unknown) {
  const [method, path] = route.split(' ');
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(player && { Authorization: `Bearer ${player.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

/** Stores `records` as if another phone of `player` had pushed them. */
export async function putRecords(player: Player, records: Records) {
  for (const [name, list] of Object.entries(records)) {
    for (let start = 0; start < list.length; start += 200) {
      const batch = list.slice(start, start + 200).map((data) => {
        const partition = getPartition(name as CollectionName, data);
        const month = partition === SINGLE_PARTITION ? null : partition;
        return { id: data.id, month, updatedAt: Date.now(), deviceId: 'other-phone', data };
      });
      const { results } = await callApi(player, `PUT /records/${name}`, { records: batch });
      const refused = results.find((result) => result.status !== 'stored');
      if (refused) throw new Error(`PUT /records/${name} did not store ${JSON.stringify(refused)}`);
    }
  }
}

export async function listRecords<Name extends CollectionName>(
  player: Player,
  name: Name,
): Promise<Collections[Name][]> {
  const { records } = await callApi(player, `GET /records/${name}?since=0`);
  return records.map((record) => record.data).filter((data) => data !== null);
}

/** Creates a player who has finished onboarding: by default an adult prop on a trial. */
export async function createPlayer({ records, ...options }: PlayerOptions = {}): Promise<Player> {
  const player = await callApi(null, 'POST /dev/players', options);
  await putRecords(player, { profile: [createProfile()], seasons: [createSeason()], ...records });
  return player;
}

/** Creates a player with a game every Saturday. */
export function createPlayerWithGames(records: Records = {}): Promise<Player> {
  return createPlayer({ records: { extraFixtures: createSaturdayFixtures(), ...records } });
}

/** Returns the outbox's messages to `address`, newest first. */
export function listMail(
  address: string,
): Promise<{ subject: string; text: string; html: string }[]> {
  return callApi(null, `GET /dev/outbox?to=${encodeURIComponent(address)}`);
}
