import { randomUUID } from 'expo-crypto';

/** Returns a random UUID, so that records made on two phones never collide. */
export function createId(): string {
  return randomUUID();
}
