import { ApiError } from '@/api/apiError';
import type { DeviceServices, Unsubscribe } from '@/device/deviceServices';
import { ObservableValue } from '@/utils/observableValue';

import type { Account } from '../account/account';
import type { Database, SqlExecutor } from '../storage/database';

export interface PendingRequest {
  id: number;
  ownerId: string;
  /** Requests with the same resource are sent in order; other resources never wait for them. */
  resource: string;
  kind: string;
}

interface StoredRequest extends PendingRequest {
  payload: string;
}

interface RequestDefinition<Payload> {
  kind: string;
  /** Also retried from the location task, where work must be brief. */
  isUrgent?: boolean;
  /**
   * Must be idempotent. The request is removed when this resolves or the server refuses it, and
   * is retried later after any other failure.
   */
  send(payload: Payload, ownerId: string): Promise<void>;
}

export interface RequestType<Payload> {
  /** Stores the request, inside `transaction` if given, and starts sending once that commits. */
  enqueue(
    ownerId: string,
    resource: string,
    payload: Payload,
    transaction?: SqlExecutor,
  ): Promise<void>;
  /** Oldest first. Includes a request that is in flight. */
  listPayloads(ownerId: string): Promise<Payload[]>;
}

const SELECT_REQUESTS =
  'SELECT id, owner_id AS ownerId, resource, kind, payload FROM pending_requests';
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Requests that must reach the server, kept in SQLite until they have. */
export class RequestQueue {
  /** The signed-in user's pending requests, for display. */
  readonly pending = new ObservableValue<PendingRequest[]>([]);
  private readonly definitions = new Map<string, RequestDefinition<unknown>>();
  private readonly activeDrains = new Map<string, Promise<void>>();
  private cancelRetry: Unsubscribe | null = null;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly device: DeviceServices,
    private readonly database: Database,
    private readonly account: Account,
  ) {}

  defineRequest<Payload>(definition: RequestDefinition<Payload>): RequestType<Payload> {
    const { kind } = definition;
    this.definitions.set(kind, definition);
    return {
      enqueue: async (ownerId, resource, payload, transaction = this.database) => {
        await transaction.run(
          'INSERT INTO pending_requests (owner_id, resource, kind, payload) VALUES (?, ?, ?, ?)',
          [ownerId, resource, kind, JSON.stringify(payload)],
        );
        void this.sendPending((request) => request.resource === resource);
      },
      listPayloads: async (ownerId) => {
        const requests = await this.database.getAll<StoredRequest>(
          `${SELECT_REQUESTS} WHERE owner_id = ? AND kind = ? ORDER BY id`,
          [ownerId, kind],
        );
        return requests.map(({ payload }) => JSON.parse(payload) as Payload);
      },
    };
  }

  /** Drops the requests of one resource, or all of the owner's. One in flight still completes. */
  async cancelRequests(
    ownerId: string,
    resource: string | null,
    transaction: SqlExecutor = this.database,
  ): Promise<void> {
    await transaction.run(
      'DELETE FROM pending_requests WHERE owner_id = ? AND resource = coalesce(?, resource)',
      [ownerId, resource],
    );
    void this.sendPending(() => false);
  }

  async listPendingResources(ownerId: string, executor: SqlExecutor): Promise<Set<string>> {
    const requests = await executor.getAll<StoredRequest>(`${SELECT_REQUESTS} WHERE owner_id = ?`, [
      ownerId,
    ]);
    return new Set(requests.map(({ resource }) => resource));
  }

  /** Resolves when each resource has been sent or has failed. Never rejects. */
  flushAll(): Promise<void> {
    return this.sendPending(() => true);
  }

  /** As `flushAll`, for the resources that have an urgent request. */
  flushUrgent(): Promise<void> {
    return this.sendPending(({ kind }) => this.definitions.get(kind)?.isUrgent === true);
  }

  private async sendPending(isSelected: (request: PendingRequest) => boolean): Promise<void> {
    try {
      const requests = await this.refreshPending();
      await Promise.all(requests.filter(isSelected).map((request) => this.joinDrain(request)));
    } catch (error) {
      this.device.crashReporter.reportError(error);
    }
  }

  private async refreshPending(): Promise<PendingRequest[]> {
    const requests = await this.database.getAll<PendingRequest>(
      'SELECT id, owner_id AS ownerId, resource, kind FROM pending_requests WHERE owner_id = ? ORDER BY id',
      [this.account.getUserId()],
    );
    if (requests.length > 0 || this.pending.get().length > 0) this.pending.set(requests);
    return requests;
  }

  private joinDrain({ ownerId, resource }: PendingRequest): Promise<void> {
    const key = `${ownerId}/${resource}`;
    const drain =
      this.activeDrains.get(key) ??
      this.drainResource(ownerId, resource).finally(() => this.activeDrains.delete(key));
    this.activeDrains.set(key, drain);
    return drain;
  }

  private async drainResource(ownerId: string, resource: string): Promise<void> {
    for (;;) {
      const [request] = await this.database.getAll<StoredRequest>(
        `${SELECT_REQUESTS} WHERE owner_id = ? AND resource = ? ORDER BY id LIMIT 1`,
        [ownerId, resource],
      );
      if (!request) return;
      if (!(await this.attemptRequest(request))) return this.scheduleRetry();
      await this.database.run('DELETE FROM pending_requests WHERE id = ?', [request.id]);
      await this.refreshPending();
    }
  }

  /** Returns whether the request is settled: delivered or refused. */
  private async attemptRequest({ kind, payload, ownerId }: StoredRequest): Promise<boolean> {
    const definition = this.definitions.get(kind);
    if (!definition) throw new Error(`No definition for pending request kind=${kind}`);
    try {
      await definition.send(JSON.parse(payload), ownerId);
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      return true;
    } catch (error) {
      if (error instanceof ApiError) return error.isRefusal;
      this.device.crashReporter.reportError(error);
      return false;
    }
  }

  private scheduleRetry(): void {
    if (this.cancelRetry) return;
    this.cancelRetry = this.device.clock.schedule(() => {
      this.cancelRetry = null;
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      void (this.device.lifecycle.isForeground() ? this.flushAll() : this.flushUrgent());
    }, this.retryDelayMs);
  }
}
