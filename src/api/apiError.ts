import type { ErrorCode } from './generated';

/** A failed request as plain data, which the store can hold. */
export interface ApiFailure {
  /** Null when no reply arrived. */
  status: number | null;
  code: ErrorCode | 'no_connection' | 'token_unavailable' | 'unexpected_reply';
  field?: string;
}

/** Unlike an axios error it holds no header, URL or body, so it is safe in a crash report. */
export class ApiError extends Error implements ApiFailure {
  readonly status: ApiFailure['status'];
  readonly code: ApiFailure['code'];
  readonly field?: string;

  constructor({ status, code, field }: ApiFailure) {
    super(`Request failed with status=${status} code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
  }

  /** True when the server rejected the request itself, so that repeating it cannot help. */
  get isRefusal(): boolean {
    const { status } = this;
    if (status === null || this.code === 'unexpected_reply') return false;
    return status < 500 && ![401, 408, 429].includes(status);
  }
}
