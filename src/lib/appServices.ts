import { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { DeviceServices } from '@/device/deviceServices';
import { ObservableValue } from '@/utils/observableValue';

import { Account } from './account/account';
import { PhotoStore } from './photos/photoStore';
import { createTrackingServices } from './recording/trackingServices';
import { RequestQueue } from './requests/requestQueue';
import { SessionDownloader } from './sessions/sessionDownloader';
import { SessionLibrary } from './sessions/sessionLibrary';
import { DEFAULT_PREFERENCES } from './settings/preferences';
import { SettingsService } from './settings/settingsService';
import { Database } from './storage/database';
import { StoredValue } from './storage/storedValue';
import { SessionUploader } from './upload/sessionUploader';

export type AppServices = ReturnType<typeof createAppServices>;

/** Wires the services together. None needs a React tree, so they also run in a headless launch. */
export function createAppServices(device: DeviceServices) {
  const database = new Database(() => device.openDatabase());
  const apiClient = new ApiClient(device.apiUrl);
  const account = new Account(device, apiClient);
  const requestQueue = new RequestQueue(device, database, account);
  const settings = new SettingsService(device.preferenceStorage, account, requestQueue);
  const preferences = new StoredValue(device.preferenceStorage, 'preferences', DEFAULT_PREFERENCES);
  const isOnline = new ObservableValue(true);
  const isForeground = new ObservableValue(device.lifecycle.isForeground());
  const sessionContext = { device, database, account, requestQueue, isOnline };
  const sessionLibrary = new SessionLibrary(sessionContext);
  const sessionUploader = new SessionUploader(sessionContext, sessionLibrary);
  const sessionDownloader = new SessionDownloader(sessionContext, sessionLibrary);
  const photoStore = new PhotoStore(sessionContext, sessionLibrary);
  const { restoreTracking, resumeTracking, sendLiveUpdates, ...tracking } = createTrackingServices({
    device,
    database,
    account,
    requestQueue,
    settings,
    preferences,
    isOnline,
    ensureRestored,
    reportFailure,
    deleteSession: (sessionId) => sessionLibrary.discardRecording(sessionId),
  });

  async function restoreState(): Promise<void> {
    await Promise.all([account.state.load(), settings.state.load(), preferences.load()]);
    await restoreTracking();
  }

  let restoration: Promise<void> | null = null;

  /** Loads the stored state once. After a failure the next call tries again. */
  function ensureRestored(): Promise<void> {
    restoration ??= restoreState().catch((error: unknown) => {
      restoration = null;
      throw error;
    });
    return restoration;
  }

  /** A failed request is expected and is retried by its owner, so it is not reported. */
  function reportFailure(error: unknown): void {
    if (!(error instanceof ApiError)) device.crashReporter.reportError(error);
  }

  /** Runs work that nobody awaits. */
  function runDetached(work: Promise<unknown>): void {
    work.catch(reportFailure);
  }

  /** Exchanges what is outstanding with the server: at launch, sign-in, reconnect and foreground. */
  async function synchronize(): Promise<void> {
    await ensureRestored();
    runDetached(requestQueue.flushAll());
    runDetached(sendLiveUpdates());
    if (!isForeground.get()) return;
    runDetached(resumeTracking());
    runDetached(account.synchronizeTokens());
    runDetached(settings.refresh());
    runDetached(sessionDownloader.refreshSessions());
    runDetached(sessionLibrary.deleteOrphanedPhotoFiles());
    runDetached(sessionLibrary.packFinishedTracks());
  }

  device.network.watchOnline((value) => isOnline.set(value));
  device.lifecycle.watchForeground((value) => isForeground.set(value));
  for (const condition of [isOnline, isForeground]) {
    condition.subscribe((isMet) => isMet && runDetached(synchronize()));
  }

  return {
    device,
    database,
    apiClient,
    account,
    requestQueue,
    settings,
    preferences,
    isOnline,
    isForeground,
    ...tracking,
    sessionLibrary,
    sessionUploader,
    sessionDownloader,
    photoStore,
    ensureRestored,
    reportFailure,
    runDetached,
    synchronize,
  };
}
