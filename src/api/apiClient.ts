import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import type { ErrorBody } from './generated';

const DEFAULT_TIMEOUT_MS = 15_000;

export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(apiUrl: string) {
    this.http = axios.create({
      baseURL: apiUrl,
      timeout: DEFAULT_TIMEOUT_MS,
      // The server ignores Accept, and axios's default value is 5 % of a live rider's mobile data.
      headers: { Accept: false },
    });
  }

  /** Rejects with an ApiError. For a user's requests, call `Account.sendRequest`. */
  async sendRequest<Reply>(
    request: AxiosRequestConfig,
    token?: string,
  ): Promise<AxiosResponse<Reply>> {
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      return await this.http.request<Reply>({
        ...request,
        headers: { ...request.headers, ...authorization },
      });
    } catch (error) {
      if (!axios.isAxiosError<Partial<ErrorBody> | undefined>(error)) throw error;
      if (!error.response) throw new ApiError({ status: null, code: 'no_connection' });
      // A HEAD reply, a proxy's page and a captive portal have no error body.
      const { status, data } = error.response;
      throw new ApiError({
        status,
        code: data?.code ?? 'unexpected_reply',
        field: data?.field ?? undefined,
      });
    }
  }
}
