import type { UploadErrorCode } from './uploadAttempts';
import { MIN_UPLOAD_DURATION_S, MIN_UPLOAD_POINT_COUNT } from './uploadStatus';

export const TOO_SHORT_MESSAGE = `This session is too short to upload. It needs at least ${MIN_UPLOAD_DURATION_S} seconds and ${MIN_UPLOAD_POINT_COUNT} GPS points.`;

export const TOO_LONG_MESSAGE = 'This session is too long to upload. Trim it to 60 hours or less.';

const MESSAGES_BY_CODE: Partial<Record<UploadErrorCode, string>> = {
  no_connection: 'The connection kept dropping.',
  request_timeout: 'The connection was too slow.',
  rate_limited: 'Too many uploads at once. Wait a minute, then retry.',
  validation_failed: 'The server refused it as not valid.',
  payload_too_large: 'It is too large for the server.',
  limit_exceeded: 'It is over the server’s size limit.',
  session_too_short: TOO_SHORT_MESSAGE,
  invalid_photo: 'The photo’s file is damaged.',
  account_suspended: 'Your account is suspended.',
  storage_failure: 'It could not be read from this phone’s storage.',
  photo_failed: 'Some photos could not be uploaded.',
};

/** Why a session or photo was not uploaded, in the user's words. */
export function describeUploadError(code: UploadErrorCode | null): string {
  return (code && MESSAGES_BY_CODE[code]) ?? 'The server had a problem.';
}
