const MESSAGES_BY_CODE: Record<string, string> = {
  no_connection: 'No connection',
  storage_failure: 'This phone’s storage could not be read.',
  invalid_credentials: 'That e-mail and password don’t match.',
  duplicate_email: 'An account with this e-mail already exists.',
  account_suspended: 'This account is suspended.',
  invalid_reset_code: 'That code is wrong or has expired.',
  validation_failed: 'That wasn’t accepted. Please check it.',
  service_unavailable: 'This isn’t available right now. Please try again later.',
  wrong_password: 'That password is not correct.',
};

/** Reads a field of an ApiError, or of the plain failure that a query hook returns. */
export function getFailureField(error: unknown, name: 'code' | 'status' | 'field'): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, name) : undefined;
}

export function isConnectionFailure(error: unknown): boolean {
  return getFailureField(error, 'code') === 'no_connection';
}

/** Turns any failure into the user's words. */
export function describeError(error: unknown): string {
  const message = MESSAGES_BY_CODE[String(getFailureField(error, 'code'))];
  if (message) return message;
  switch (getFailureField(error, 'status')) {
    case 401:
      return 'Please sign in again.';
    case 429:
      return 'Too many attempts. Wait a minute, then try again.';
    default:
      return 'Something went wrong. Please try again.';
  }
}
