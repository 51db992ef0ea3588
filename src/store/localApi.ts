import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { ApiError, type ApiFailure } from '@/api/apiError';
import type { AppServices } from '@/lib/appServices';

export type LocalFailure = ApiFailure | { status: null; code: 'storage_failure' };

/** Cached reads from the phone's database. Features inject their endpoints. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<LocalFailure>(),
  endpoints: () => ({}),
});

/** Builds the `queryFn` of an endpoint that reads through the services. */
export function createLocalQuery<Result, Argument>(
  read: (services: AppServices, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: Argument,
    { extra }: { extra: unknown },
  ): Promise<{ data: Result } | { error: LocalFailure }> => {
    const services = extra as AppServices;
    try {
      return { data: await read(services, argument) };
    } catch (error) {
      if (error instanceof ApiError) return { error: { status: error.status, code: error.code } };
      services.device.crashReporter.reportError(error);
      return { error: { status: null, code: 'storage_failure' } };
    }
  };
}
