import type { AuthResponse } from '@/api/generated';
import { isConnectionFailure } from '@/utils/errorMessages';

import type { AppServices } from '../appServices';
import { countUnsentSessions } from '../sessions/sessionRepository';

// Password hashing queues on a busy server, so these requests get longer than the default.
const AUTHENTICATION_TIMEOUT_MS = 30_000;

async function authenticate(services: AppServices, url: string, data: object): Promise<void> {
  const request = { method: 'POST', url, data, timeout: AUTHENTICATION_TIMEOUT_MS };
  const reply = await services.apiClient.sendRequest<AuthResponse>(request);
  await services.settings.applyUser(reply.data.user);
  const guestSessionCount = await countUnsentSessions(services.database, null);
  await services.preferences.update({ isAdoptionOfferPending: guestSessionCount > 0 });
  await services.account.startSignedInState(reply.data);
  services.runDetached(services.synchronize());
}

export function signIn(
  services: AppServices,
  credentials: { email: string; password: string },
): Promise<void> {
  return authenticate(services, '/auth/login', credentials);
}

/** The new account keeps the settings that were chosen as a guest. */
export async function signUp(
  services: AppServices,
  details: { email: string; password: string; displayName: string },
): Promise<void> {
  const { units, speedInKnots, batteryWarnPct, theme, keepScreenOn } =
    services.settings.state.get();
  await authenticate(services, '/auth/signup', details);
  await services.settings.update({ units, speedInKnots, batteryWarnPct, theme, keepScreenOn });
}

export async function requestPasswordReset(services: AppServices, email: string): Promise<void> {
  await services.apiClient.sendRequest({
    method: 'POST',
    url: '/auth/password-reset',
    data: { email },
  });
}

export function confirmPasswordReset(
  services: AppServices,
  reset: { email: string; code: string; newPassword: string },
): Promise<void> {
  return authenticate(services, '/auth/password-reset/confirm', reset);
}

export async function changePassword(
  services: AppServices,
  passwords: { currentPassword: string; newPassword: string },
): Promise<void> {
  await services.account.sendRequestAsCurrentUser({
    method: 'PUT',
    url: '/me/password',
    data: passwords,
    timeout: AUTHENTICATION_TIMEOUT_MS,
  });
}

function assertNotRecording({ recorder }: AppServices): void {
  if (recorder.state.get()) throw new Error('The account cannot change during a recording');
}

export async function signOut(services: AppServices): Promise<void> {
  assertNotRecording(services);
  await services.account.signOut();
  await services.settings.clearAccountSettings();
  services.runDetached(services.synchronize());
}

export async function deleteAccount(services: AppServices, password: string): Promise<void> {
  assertNotRecording(services);
  // Another user can sign in before the reply arrives.
  const ownerId = services.account.getUserId();
  try {
    await services.account.sendRequest(ownerId, {
      method: 'DELETE',
      url: '/me',
      data: { password },
      timeout: AUTHENTICATION_TIMEOUT_MS,
    });
  } catch (error) {
    // The deletion may have succeeded without a reply; the next request then sets isTokenRejected.
    if (isConnectionFailure(error)) services.runDetached(services.settings.refresh());
    throw error;
  }
  await removeAccountFromPhone(services, ownerId);
}

/**
 * Deletes the local data of `ownerId` and signs that user out. A rejected token does not prove that
 * the account is deleted, so call this only after the server's confirmation or the user's.
 */
export async function removeAccountFromPhone(
  services: AppServices,
  ownerId: string | null,
): Promise<void> {
  if (ownerId === null) return;
  const isCurrentUser = () => services.account.getUserId() === ownerId;
  if (isCurrentUser()) assertNotRecording(services);
  await services.requestQueue.cancelRequests(ownerId, null);
  await services.sessionLibrary.deleteOwnerData(ownerId);
  await services.livePublisher.deleteOwnerData(ownerId);
  if (isCurrentUser()) await signOut(services);
}
