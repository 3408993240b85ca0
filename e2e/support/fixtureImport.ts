import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** A club's calendar with two teams, whose events start at the meet time. */
export const CLUB_CALENDAR = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  ...[
    ['20261017T120000Z', 'Otters v Holt'],
    ['20261017T120000Z', 'Diss v Badgers'],
    ['20261024T120000Z', 'Ipswich v Otters'],
    ['20261031T130000Z', 'Otters v League Reserve Date'],
    ['20261107T130000Z', 'Badgers v Ely'],
    ['20261107T130000Z', 'Otters v Shelford'],
  ].flatMap(([start, summary]) => [
    'BEGIN:VEVENT',
    `DTSTART:${start}`,
    `SUMMARY:${summary}`,
    'DESCRIPTION:Meet 1pm. Kick off 3pm',
    'END:VEVENT',
  ]),
  'END:VCALENDAR',
].join('\r\n');

export async function pasteFixtures(page: Page, lines: string[]) {
  await page.getByLabel('Or paste the list').fill(lines.join('\n'));
  await pressButton(page, 'Preview games');
}

export async function chooseFile(page: Page, name: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
