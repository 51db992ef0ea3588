import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import express, { type Request, type Response } from 'express';

import type { ErrorBody } from '@/api/generated';
import type { Clock } from '@/device/deviceServices';

import openApi from '../../server/openapi.json';
import { FAULT_DELAY_MS, Faults, type FaultKind } from './faults';
import { accountHandlers } from './handlers/accounts';
import { livePublishingHandlers } from './handlers/livePublishing';
import { liveViewingHandlers } from './handlers/liveViewing';
import { CHUNK_CONTENT_TYPE, photoHandlers } from './handlers/photos';
import { scoreHandlers } from './handlers/scores';
import { sessionHandlers } from './handlers/sessions';
import { userHandlers } from './handlers/users';
import { Refusal, type Handlers, type OperationRequest, type Reply } from './operation';
import { Seeder } from './seeder';
import { Tables } from './tables';

export const HANDLERS: Handlers = {
  ...accountHandlers,
  ...livePublishingHandlers,
  ...liveViewingHandlers,
  ...userHandlers,
  ...sessionHandlers,
  ...photoHandlers,
  ...scoreHandlers,
};

type Method = 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete';
type OpenApiPaths = Record<string, Record<string, { operationId: string; security?: unknown }>>;

/** Paths, methods and authentication come from the real server's OpenAPI file. */
export const ROUTES = Object.entries(openApi.paths as OpenApiPaths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId, security }]) => ({
    operation: operationId,
    method: method as Method,
    path: path.replace(/\{(\w+)\}/g, ':$1'),
    // Only public operations override the document's bearer requirement.
    isPublic: security !== undefined,
  })),
);

type Route = (typeof ROUTES)[number];

export interface LoggedRequest extends Pick<
  OperationRequest,
  'userId' | 'parameters' | 'headers' | 'body'
> {
  operation: string;
  fault: FaultKind | null;
  /** The handler's status, or null while no handler has run. */
  status: number | null;
}

function createErrorReply({ status, code, field, message }: Refusal): Reply<ErrorBody> {
  return { status, body: { code, message, field } };
}

/** The routes that the app calls, on in-memory tables and a loopback port. */
export class FakeServer<ServerClock extends Clock = Clock> {
  readonly tables = new Tables();
  readonly faults = new Faults();
  readonly seed: Seeder;
  /** Every attempt in order of arrival, including those that a fault stopped. */
  readonly requestLog: LoggedRequest[] = [];
  private readonly httpServer;

  private constructor(readonly clock: ServerClock) {
    this.seed = new Seeder(this.tables, clock);
    const app = express().disable('etag');
    app.use(
      express.json({ limit: '10mb' }),
      express.raw({ type: CHUNK_CONTENT_TYPE, limit: '1mb' }),
    );
    for (const route of ROUTES) {
      app[route.method](route.path, (request, response) =>
        this.serveRequest(route, request, response),
      );
    }
    this.httpServer = app.listen(0, '127.0.0.1');
  }

  static async start<ServerClock extends Clock>(
    clock: ServerClock,
  ): Promise<FakeServer<ServerClock>> {
    const server = new FakeServer(clock);
    await once(server.httpServer, 'listening');
    return server;
  }

  get apiUrl(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  /** The requests of one `operationId` that reached their handler. */
  listHandledRequests(operation: string): LoggedRequest[] {
    return this.requestLog.filter(
      (entry) => entry.operation === operation && entry.status !== null,
    );
  }

  /** Fails the requests that hang, as the client's timeout would. */
  closeConnections(): void {
    this.httpServer.closeAllConnections();
  }

  async stop(): Promise<void> {
    this.httpServer.close();
    this.closeConnections();
    await once(this.httpServer, 'close');
  }

  private async serveRequest(route: Route, request: Request, response: Response): Promise<void> {
    const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const fault = this.faults.selectFault(route.operation);
    const entry: LoggedRequest = {
      operation: route.operation,
      userId: this.tables.tokens.get(token) ?? '',
      parameters: { ...request.query, ...request.params } as OperationRequest['parameters'],
      headers: request.headers,
      body: request.body,
      fault,
      status: null,
    };
    this.requestLog.push(entry);

    if (fault === 'dropRequest') return void response.destroy();
    if (fault === 'serverError')
      return sendReply(response, createErrorReply(new Refusal(500, 'internal_error')));
    if (fault === 'delay') await sleep(FAULT_DELAY_MS);
    if (fault === 'hang') await this.faults.waitForRelease();

    const reply = this.runHandler(route, {
      ...entry,
      token,
      tables: this.tables,
      timeMs: this.clock.getTimeMs(),
    });
    entry.status = getStatus(reply);
    if (fault === 'dropReply') response.destroy();
    else sendReply(response, reply);
  }

  private runHandler({ operation, isPublic }: Route, request: OperationRequest): Reply {
    const handler = HANDLERS[operation];
    if (!handler) throw new Error(`The fake server has no handler for operation=${operation}`);
    try {
      if (!isPublic && !this.tables.tokens.has(request.token))
        throw new Refusal(401, 'invalid_token');
      return handler(request as OperationRequest<never>) ?? {};
    } catch (error) {
      if (error instanceof Refusal) return createErrorReply(error);
      throw error;
    }
  }
}

function getStatus({ status, body }: Reply): number {
  return status ?? (body === undefined ? 204 : 200);
}

function sendReply(response: Response, reply: Reply): void {
  // Without keep-alive, a dropped connection fails exactly one request.
  response
    .status(getStatus(reply))
    .set({ ...reply.headers, Connection: 'close' })
    .send(reply.body);
}
