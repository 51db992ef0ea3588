import type { ErrorCode } from '@/api/generated';

import type { Tables } from './tables';

export interface OperationRequest<Body = unknown> {
  tables: Tables;
  timeMs: number;
  /** Both are empty on a public route. */
  userId: string;
  token: string;
  /** Path and query parameters. */
  parameters: Record<string, string | undefined>;
  /** By lower-case name. */
  headers: Record<string, string | string[] | undefined>;
  body: Body;
}

export interface Reply<Body = unknown> {
  /** Default: 200 with a body, 204 without. */
  status?: number;
  headers?: Record<string, string | number>;
  body?: Body;
}

/** Handlers by their `operationId` in server/openapi.json. */
export type Handlers = Record<string, (request: OperationRequest<never>) => Reply | void>;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly field?: string,
  ) {
    super(`Refused with status=${status} code=${code} field=${field}`);
  }
}

export function requireRow<Row>(row: Row | null | undefined): Row {
  if (!row) throw new Refusal(404, 'not_found');
  return row;
}

export function validateField(field: string, isValid: boolean): void {
  if (!isValid) throw new Refusal(422, 'validation_failed', field);
}

/** Returns the trimmed text. Lengths count characters. */
export function validateText(
  field: string,
  text: string,
  minLength: number,
  maxLength: number,
): string {
  const { length } = [...text.trim()];
  validateField(field, length >= minLength && length <= maxLength && !/\p{Cc}/u.test(text.trim()));
  return text.trim();
}

export const formatTime = (timeMs: number): string => new Date(timeMs).toISOString();
