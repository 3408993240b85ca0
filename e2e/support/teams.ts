import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Fixture, Team } from '@/types/records';

import { callApi, createPlayer, type Player } from './backend';
import { getDatabaseUrl } from './environment';

interface TeamOptions {
  /** Every test shares one database, so the default is a club of the test's own. */
  clubName?: string;
  name?: string;
  fixtures?: Fixture[];
}

/** Creates a team with `fixtures`, and a new player as its organiser. */
export async function createOrganisedTeam({
  clubName = `Club ${randomUUID().slice(0, 8)}`,
  name = '1st XV',
  fixtures = [],
}: TeamOptions = {}): Promise<{ team: Team; organiser: Player }> {
  const organiser = await createPlayer();
  const team = await callApi(organiser, 'POST /teams', {
    id: randomUUID(),
    club: { name: clubName, town: 'Norwich', country: 'england' },
    name,
    timeZone: 'Europe/London',
  });
  for (const { id, ...values } of fixtures) {
    await callApi(organiser, `PUT /teams/${team.id}/fixtures/${id}`, values);
  }
  return { team, organiser };
}

export async function createMember(team: Team): Promise<Player> {
  const member = await createPlayer();
  await callApi(member, 'POST /teams/join', { code: team.inviteCode });
  return member;
}

/** Runs the operator's command, and returns the path of the club's link. */
export function createPartnerLink(clubId: string): string {
  const link = execFileSync(
    'poetry',
    ['-C', 'backend', 'run', 'flask', '--app', 'dev', 'clubs', 'partner', clubId],
    { encoding: 'utf8', env: { ...process.env, DATABASE_URL: getDatabaseUrl() } },
  );
  return new URL(link).pathname;
}

export function getFixtureRow(page: Page, opponent: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${opponent}, `) });
}
