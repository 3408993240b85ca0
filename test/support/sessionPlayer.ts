import { screen } from 'expo-router/testing-library';

import type { ExerciseSlot, Session } from '@/types/records';
import { createSession, createSlot, TODAY } from '@test/factories/records';
import {
  createLoggedSets,
  createStartedSession,
  createTraining,
  toRecords,
} from '@test/factories/training';
import { pressButton } from './pressControls';
import { advanceTime, type App, type AppOptions, renderApp, syncApp } from './renderApp';

export const LAST_WEEK_TRAINING = createTraining();

export function getWeightField() {
  return screen.getByLabelText('Weight in kg');
}

export async function logSet(rpe = 7) {
  await pressButton(new RegExp(`^Log set at effort ${rpe === 5 ? '1–5' : rpe}`));
  await advanceTime(0);
}

export function createSessionOf(...slots: Partial<ExerciseSlot>[]): Session {
  return createSession({
    slots: slots.map(createSlot),
    finishedAt: null,
    startedAt: `${TODAY}T06:55:00Z`,
  });
}

interface SessionOptions extends AppOptions {
  session?: Session;
  loggedSetCount?: number;
}

/** Opens a started session: by default a full strength session that follows 3 × 5 squats at 100 kg. */
export function openSession({
  session = createStartedSession([LAST_WEEK_TRAINING]),
  loggedSetCount = 0,
  records,
  ...options
}: SessionOptions = {}) {
  const sets = createLoggedSets(session, loggedSetCount);
  return renderApp({
    url: `/session/${session.id}`,
    records: { ...toRecords([LAST_WEEK_TRAINING, { session, sets }]), ...records },
    ...options,
  });
}

export async function openFirstSet(options?: SessionOptions) {
  const app = await openSession(options);
  await pressButton('Skip warm-up');
  return app;
}

/** Returns the sets on the server that were logged since last week's. */
export async function listNewSets({ api }: App) {
  await syncApp();
  return api.listRecords('sets').filter((set) => set.sessionId !== LAST_WEEK_TRAINING.session.id);
}
