import { createStore } from 'zustand/vanilla';

import { toApiError } from '@/services/api/errors';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

const WRITE_DELAY_MS = 500;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Runs one sync at a time, and retries a failed one with exponential backoff. */
export class SyncScheduler {
  /** A retry keeps the status of the failure before it, so that screens do not flicker while offline. */
  readonly state = createStore<{ status: SyncStatus }>(() => ({ status: 'idle' }));

  private timer: ReturnType<typeof setTimeout> | undefined;
  private previousRun = Promise.resolve(true);
  private waitingRun: Promise<boolean> | null = null;
  private failureCount = 0;
  private isRateLimited = false;
  private isStopped = false;

  constructor(private readonly runSync: () => Promise<void>) {}

  /** Resolves, with whether it succeeded, after a sync that started later than this call. */
  syncNow(): Promise<boolean> {
    if (this.isRateLimited) return Promise.resolve(false);
    this.waitingRun ??= this.previousRun.then(() => {
      this.waitingRun = null;
      return this.attemptSync();
    });
    this.previousRun = this.waitingRun;
    return this.waitingRun;
  }

  /** Syncs shortly, so that a burst of writes becomes one request. A pending retry stands. */
  syncAfterWrite(): void {
    if (this.timer === undefined) this.startTimer(WRITE_DELAY_MS);
  }

  stop(): void {
    this.isStopped = true;
    this.clearTimer();
  }

  private async attemptSync(): Promise<boolean> {
    if (this.isStopped || this.isRateLimited) return false;
    this.clearTimer();
    if (this.failureCount === 0) this.state.setState({ status: 'syncing' });
    try {
      await this.runSync();
    } catch (error) {
      this.scheduleRetry(error);
      return false;
    }
    this.failureCount = 0;
    this.state.setState({ status: 'idle' });
    return true;
  }

  private scheduleRetry(error: unknown): void {
    const { code, status, retryAfterSeconds } = toApiError(error);
    this.state.setState({ status: code === 'unreachable' ? 'offline' : 'failed' });
    this.isRateLimited = status === 429;
    const backoff = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter keeps phones from returning together after an outage.
    const jitteredBackoff = backoff * (0.5 + Math.random() / 2);
    this.startTimer(Math.max(jitteredBackoff, (retryAfterSeconds ?? 0) * 1000));
  }

  private startTimer(delayMs: number): void {
    this.clearTimer();
    if (this.isStopped) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.isRateLimited = false;
      void this.syncNow();
    }, delayMs);
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
