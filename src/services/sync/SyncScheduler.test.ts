import { AxiosError } from 'axios';

import { SyncScheduler } from './SyncScheduler';

const NETWORK_ERROR = new AxiosError('Network Error');

function createHttpError(status: number, headers = {}) {
  return new AxiosError('Refused', undefined, undefined, undefined, { status, headers, data: {} });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

test('syncs once after a burst of writes', async () => {
  const runSync = jest.fn().mockResolvedValue(undefined);
  const scheduler = new SyncScheduler(runSync);

  for (let index = 0; index < 5; index += 1) scheduler.syncAfterWrite();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('joins the requests made during a sync into one further sync', async () => {
  const runSync = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const scheduler = new SyncScheduler(runSync);
  void scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(10);

  void scheduler.syncNow();
  void scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('retries after 2, 4 and 8 seconds', async () => {
  jest.setSystemTime(0);
  const attemptTimes: number[] = [];
  const scheduler = new SyncScheduler(async () => {
    attemptTimes.push(Date.now());
    throw NETWORK_ERROR;
  });

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptTimes).toEqual([0, 2000, 6000, 14_000]);
});

test.each([
  ['offline', NETWORK_ERROR],
  ['failed', createHttpError(503)],
])('reports the status %s', async (expectedStatus, error) => {
  const scheduler = new SyncScheduler(() => Promise.reject(error));

  await scheduler.syncNow();

  expect(scheduler.state.getState().status).toBe(expectedStatus);
});

test('makes no request before Retry-After has passed', async () => {
  const runSync = jest.fn().mockRejectedValue(createHttpError(429, { 'retry-after': '60' }));
  const scheduler = new SyncScheduler(runSync);
  await scheduler.syncNow();

  await jest.advanceTimersByTimeAsync(59_000);
  await scheduler.syncNow();

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('stops retrying once stopped', async () => {
  const runSync = jest.fn().mockRejectedValue(NETWORK_ERROR);
  const scheduler = new SyncScheduler(runSync);
  await scheduler.syncNow();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});
