import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { pickValue } from './app';
import { listMail } from './backend';
import { pressButton, pressRadio } from './controls';

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function findInLatestMail(address: string, pattern: RegExp): Promise<string> {
  await expect.poll(async () => (await listMail(address))[0]?.text ?? '').toMatch(pattern);
  const [mail] = await listMail(address);
  return pattern.exec(mail.text)[0];
}

export function findParentLink(parentEmail: string): Promise<string> {
  return findInLatestMail(parentEmail, /http\S+\/parent\/\S+/);
}

export async function requestPasscode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Email me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function enterEmailedPasscode(page: Page, email: string) {
  await page.getByLabel('Six-digit code').fill(await findInLatestMail(email, /\b\d{6}\b/));
}

export async function signInWithPasscode(page: Page, email: string) {
  await requestPasscode(page, email);
  await enterEmailedPasscode(page, email);
}

export async function fillAboutStep(page: Page, dateOfBirth: string) {
  await page.getByRole('textbox', { name: 'First name' }).fill('Sam');
  await pickValue(page, 'Date of birth', dateOfBirth);
  await page.getByRole('button', { name: /^Where you play/ }).click();
  await pressRadio(page, 'England');
}

export async function completeAboutStep(page: Page, dateOfBirth: string) {
  await fillAboutStep(page, dateOfBirth);
  await pressButton(page, 'Continue');
  await pressButton(page, "Yes, that's right");
}

/** Chooses the front row and accepts the defaults of the training and strength steps. */
export async function completeProfileSteps(page: Page) {
  await pressRadio(page, 'Front row');
  for (const title of ['Your position', 'How you train', 'Your strength']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await pressButton(page, 'Continue');
  }
}

export async function requestParentApproval(page: Page, parentEmail: string) {
  await page.getByRole('textbox', { name: "Parent's email address" }).fill(parentEmail);
  await pressButton(page, 'Ask for approval');
  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();
}

/** Gives `page` a platform authenticator that verifies the user, and returns its DevTools handle. */
async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return { session, authenticatorId };
}

async function openPasskeyPage(page: Page, buttonName: string): Promise<Page> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  return popup;
}

/** Returns the new credential. An authenticator lives only as long as its page. */
export async function registerPasskey(page: Page) {
  const popup = await openPasskeyPage(page, 'Add a passkey');
  const { session } = await addVirtualAuthenticator(popup);
  const credential = new Promise((resolve) =>
    session.once('WebAuthn.credentialAdded', (event) => resolve(event.credential)),
  );
  await pressButton(popup, 'Create passkey');
  await expect(page.getByText('Passkey added.')).toBeVisible();
  return credential;
}

/** Returns the passkey page, which closes by itself on success. */
export async function signInWithPasskey(page: Page, credential): Promise<Page> {
  const popup = await openPasskeyPage(page, 'Use a passkey');
  const { session, authenticatorId } = await addVirtualAuthenticator(popup);
  await session.send('WebAuthn.addCredential', { authenticatorId, credential });
  await pressButton(popup, 'Use my passkey');
  return popup;
}
