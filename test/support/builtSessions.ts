import { buildSession } from '@/domain/programme/buildSession';
import type { SessionRequest } from '@/domain/programme/types';
import type { ExerciseSlot, Profile } from '@/types/records';
import { createSessionRequest } from '@test/factories/programme';
import { createProfile } from '@test/factories/records';

type Options = Partial<Omit<SessionRequest, 'profile'>> & { profile?: Partial<Profile> };

export function buildTestSession({ profile, ...request }: Options = {}) {
  return buildSession(createSessionRequest({ ...request, profile: createProfile(profile) }));
}

export function findSlot(slotId: string, options?: Options) {
  return buildTestSession(options).slots.find((slot) => slot.id === slotId);
}

export function listExerciseIds(options: Options, block?: ExerciseSlot['block']) {
  const { slots } = buildTestSession(options);
  return slots.filter((slot) => !block || slot.block === block).map((slot) => slot.exerciseId);
}

export function listReasonCodes(options: Options) {
  return buildTestSession(options).reasons.map((reason) => reason.code);
}
