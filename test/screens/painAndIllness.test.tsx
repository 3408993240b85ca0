import { screen } from 'expo-router/testing-library';

import { createIllnessReport, createPainReport, getCaseInstant } from '@test/factories/safety';
import { pressButton, pressCheckbox, pressRadio } from '@test/support/pressControls';
import { renderApp, syncApp } from '@test/support/renderApp';

const NECK_EMERGENCY = createPainReport({ area: 'neck', redFlags: ['neckImpact'] });

async function enterPain(area: string, score: number) {
  await pressRadio(area);
  await pressButton('Continue');
  await pressRadio(`${score} out of 10`);
  await pressButton('Continue');
}

describe('pain', () => {
  test('asks for an area before the score', async () => {
    await renderApp({ url: '/pain/report' });

    await pressButton('Continue');

    expect(
      await screen.findByText('Tap the body, or choose an area from the list.'),
    ).toBeOnTheScreen();
  });

  test('asks for a score before the red flags', async () => {
    await renderApp({ url: '/pain/report' });

    await pressRadio('Knee');
    await pressButton('Continue');
    await pressButton('Continue');

    expect(await screen.findByText('Choose a number from 0 to 10.')).toBeOnTheScreen();
  });

  test.each([
    [0, 'Keep an eye on it'],
    [5, 'Train around it'],
    [7, 'Get it looked at'],
  ])('answers a score of %i with "%s"', async (score, expectedTitle) => {
    await renderApp({ url: '/pain/report', account: { entitlement: null } });

    await enterPain('Knee', score);
    await pressButton('None of these');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('sends a same-day red flag for medical help', async () => {
    await renderApp({ url: '/pain/report' });

    await enterPain('Calf or shin', 2);
    await pressCheckbox(/rise on tiptoe/);
    await pressButton('Save and get advice');

    expect(await screen.findByText('Seek medical help')).toBeOnTheScreen();
  });

  test('offers the emergency number as soon as an emergency sign is ticked', async () => {
    await renderApp({ url: '/pain/report' });

    await enterPain('Lower back', 3);
    await pressCheckbox(/bladder, bowel/);

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });

  test('does not offer to resolve an emergency before its assessment', async () => {
    await renderApp({ url: '/pain/pain', records: { painReports: [NECK_EMERGENCY] } });

    await screen.findByText('Get help now');
    expect(screen.queryByText('The pain has gone')).toBeNull();
  });

  test('keeps the area’s exercises out after the assessment', async () => {
    await renderApp({ url: '/pain/pain', records: { painReports: [NECK_EMERGENCY] } });

    await pressButton("I've had a medical assessment");
    await pressButton("Yes, I've been assessed");

    expect(await screen.findByText(/Every exercise that loads this area is out/)).toBeOnTheScreen();
  });

  test('keeps the red flags in a follow-up that replaces the report', async () => {
    const painReports = [createPainReport({ redFlags: ['deformity'] })];
    const { api } = await renderApp({ url: '/pain/pain', records: { painReports } });

    await pressButton(/Update the score/);
    await pressRadio('2 out of 10');
    await pressButton('Continue');
    await pressButton('Save and get advice');
    await syncApp();

    expect(api.listRecords('painReports')).toContainEqual(
      expect.objectContaining({ score: 2, redFlags: ['deformity'], replacedReportIds: ['pain'] }),
    );
  });

  test('closes a report once the player confirms', async () => {
    await renderApp({ url: '/pain/pain', records: { painReports: [createPainReport()] } });

    await pressButton(/The pain has gone/);
    await pressButton('Yes, restore exercises');

    expect(await screen.findByText('Report closed')).toBeOnTheScreen();
  });

  test('asks on Today about the previous day’s pain', async () => {
    await renderApp({ now: '2026-10-13T08:00:00', records: { painReports: [createPainReport()] } });

    expect(await screen.findByText('Knee: how is it?')).toBeOnTheScreen();
  });

  test('explains a link to an unknown report', async () => {
    await renderApp({ url: '/pain/unknown' });

    expect(await screen.findByText('Not on this phone')).toBeOnTheScreen();
  });
});

describe('illness', () => {
  test('asks for at least one symptom', async () => {
    await renderApp({ url: '/illness/report' });

    await pressButton('Save and get advice');

    expect(await screen.findByText(/Tick at least one symptom/)).toBeOnTheScreen();
  });

  test.each([
    ['Sneezing', /offered the recovery version/],
    ['Fever or chills', /paused until 24 hours after/],
    ['Vomiting', /paused until 48 hours after/],
    ['Fainting, or nearly fainting', /until you confirm a medical assessment/],
  ])('tells a player with "%s" what happens to the plan', async (symptom, expectedText) => {
    await renderApp({ url: '/illness/report', account: { entitlement: null } });

    await pressCheckbox(symptom);
    await pressButton('Save and get advice');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says when the pause ends once the symptoms have', async () => {
    await renderApp({
      url: '/illness/illness',
      records: { illnessReports: [createIllnessReport()] },
    });

    await pressButton('My symptoms have ended');
    await pressButton("Yes, they've ended");

    expect(await screen.findByText('This pause ends Tue 13 Oct at 08:00')).toBeOnTheScreen();
  });

  test('gives return advice after the pause', async () => {
    const illnessReports = [createIllnessReport({ endedAt: getCaseInstant(0).toISOString() })];
    await renderApp({
      url: '/illness/illness',
      now: '2026-10-14T08:00:00',
      records: { illnessReports },
    });

    expect(await screen.findByText('Ease back in')).toBeOnTheScreen();
  });

  test('lists an open illness on the Safety tab', async () => {
    await renderApp({ url: '/safety', records: { illnessReports: [createIllnessReport()] } });

    expect(await screen.findByText('Unwell since Mon 12 Oct')).toBeOnTheScreen();
  });
});
