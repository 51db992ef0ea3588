import { ApiError, type ApiFailure } from '@/api/apiError';

import type { SessionContext } from '../sessions/sessionContext';

export type UploadErrorCode = ApiFailure['code'] | 'storage_failure' | 'photo_failed';

const MAX_ATTEMPT_COUNT = 5;

/**
 * Limits an upload to five consecutive failed attempts. The request queue supplies the backoff
 * between them.
 */
export class UploadAttempts {
  private readonly failureCounts = new Map<string, number>();

  constructor(private readonly context: SessionContext) {}

  /**
   * Resolves to null on success and to the error's code once the upload has failed for good.
   * Rejects while another attempt is due, which keeps the request in the queue.
   */
  async runAttempt(id: string, upload: () => Promise<void>): Promise<UploadErrorCode | null> {
    if (!this.context.isOnline.get()) throw new ApiError({ status: null, code: 'no_connection' });
    try {
      await upload();
      this.resetFailureCount(id);
      return null;
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.isRefusal;
      if (!isRefusal && !this.recordFailure(id, error)) throw error;
      this.resetFailureCount(id);
      return error instanceof ApiError ? error.code : 'storage_failure';
    }
  }

  /** Call on progress, so that a large photo on a weak connection is not given up. */
  resetFailureCount(id: string): void {
    this.failureCounts.delete(id);
  }

  /** Returns whether the attempts are used up. Waiting for network or sign-in uses none. */
  private recordFailure(id: string, error: unknown): boolean {
    const needsToken =
      error instanceof ApiError && (error.status === 401 || error.code === 'token_unavailable');
    if (needsToken || !this.context.isOnline.get()) return false;
    const failureCount = (this.failureCounts.get(id) ?? 0) + 1;
    this.failureCounts.set(id, failureCount);
    return failureCount >= MAX_ATTEMPT_COUNT;
  }
}
