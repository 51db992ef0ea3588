import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError, type ApiFailure } from './apiError';

interface EndpointRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  body?: unknown;
}

/** The part of the store's thunk argument that endpoints need. */
interface RequestContext {
  account: { sendRequestAsCurrentUser(request: AxiosRequestConfig): Promise<AxiosResponse> };
}

const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, ApiFailure> = async (
  { url, method, params, body },
  { extra, signal },
) => {
  const { account } = extra as RequestContext;
  try {
    const request = { url, method, params, data: body, signal };
    return { data: (await account.sendRequestAsCurrentUser(request)).data };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { status: error.status, code: error.code, field: error.field } };
  }
};

/** generated.ts injects the endpoints. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery: sendEndpointRequest,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
