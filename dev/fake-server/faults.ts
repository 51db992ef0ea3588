import { createRandom } from '../scenarios/random';

/**
 * - `delay`: handles the request after 50 ms.
 * - `hang`: holds the request until `releaseHungRequests`, then handles it.
 * - `dropRequest`: closes the connection without handling the request.
 * - `dropReply`: handles the request, then closes the connection.
 * - `serverError`: answers 500 without handling the request.
 */
export type FaultKind = 'delay' | 'hang' | 'dropRequest' | 'dropReply' | 'serverError';

export const FAULT_DELAY_MS = 50;
const RANDOM_FAULT_KINDS = ['delay', 'dropRequest', 'dropReply', 'serverError'] as const;

export interface FaultFilter {
  /** An `operationId`. Default: every operation. */
  operation?: string;
  /** How many matching requests pass before the fault begins. Default: 0. */
  skipCount?: number;
  /** How many requests it affects. Default: all. */
  count?: number;
}

/** Decides which requests fail, and how. */
export class Faults {
  /** Drops every request, as when the phone has no network. */
  isUnreachable = false;
  private rules: ((operation: string) => FaultKind | undefined)[] = [];
  private readonly releaseCallbacks: (() => void)[] = [];

  addFault(
    kind: FaultKind,
    { operation, skipCount = 0, count = Infinity }: FaultFilter = {},
  ): void {
    let matchCount = 0;
    this.rules.push((requestedOperation) => {
      if (operation && operation !== requestedOperation) return undefined;
      matchCount += 1;
      return matchCount > skipCount && matchCount <= skipCount + count ? kind : undefined;
    });
  }

  /** Gives each request any fault but `hang` with `probability`. One `seed` gives one sequence. */
  addRandomFaults({ seed, probability }: { seed: number; probability: number }): void {
    const random = createRandom(seed);
    this.rules.push(() =>
      random(0, 1) < probability
        ? RANDOM_FAULT_KINDS[Math.floor(random(0, RANDOM_FAULT_KINDS.length))]
        : undefined,
    );
  }

  /** Requests that hang already stay held. */
  clearFaults(): void {
    this.rules = [];
    this.isUnreachable = false;
  }

  releaseHungRequests(): void {
    this.releaseCallbacks.splice(0).forEach((release) => release());
  }

  waitForRelease(): Promise<void> {
    return new Promise((resolve) => this.releaseCallbacks.push(resolve));
  }

  /** Counts one request against every rule. The earliest rule that applies wins. */
  selectFault(operation: string): FaultKind | null {
    if (this.isUnreachable) return 'dropRequest';
    return this.rules.map((rule) => rule(operation)).find(Boolean) ?? null;
  }
}
