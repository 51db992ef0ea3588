import { type Href, router } from 'expo-router';

import type { AppServices } from '@/lib/appServices';
import { createLocalSession } from '@/lib/sessions/localSession';
import { insertSession } from '@/lib/sessions/sessionRepository';
import { createThumbnailPolyline } from '@/lib/sessions/thumbnailPolyline';
import { storePackedTrack } from '@/lib/sessions/trackPointRepository';
import { computeStatistics } from '@/lib/statistics/statisticsAccumulator';

import { createSampleSession, type SampleSessionOptions } from '../scenarios/sampleSession';
import { createPhoto } from './device/photoScene';
import type { PreviewDevice } from './device/previewDevice';
import { LAUNCH_STATE_STORAGE_KEY, type LaunchState } from './launchState';
import { loadTrack, moveCoastToTrack, phoneEvents, updateSettings } from './phoneState';

export type PreviewControls = ReturnType<typeof createPreviewControls>;

export type SavedSessionOptions = SampleSessionOptions & { photoCount?: number };

declare global {
  interface Window {
    /** Set in the phone's window once the app has launched. */
    preview?: PreviewControls;
  }
}

/** Applies and removes the stored `LaunchState`, so that a relaunch keeps the app's own state. */
export async function applyLaunchState(services: AppServices): Promise<void> {
  const json = localStorage.getItem(LAUNCH_STATE_STORAGE_KEY);
  if (json === null) return;
  localStorage.removeItem(LAUNCH_STATE_STORAGE_KEY);

  const { account, sport }: LaunchState = JSON.parse(json);
  await services.ensureRestored();
  if (sport) await services.preferences.update({ sport });
  if (account === 'guest') {
    await services.account.continueAsGuest();
  } else if (account) {
    await services.settings.applyUser(account.user);
    await services.account.startSignedInState(account);
  }
}

/** What the control panel and browser tests can do to the running app. */
export function createPreviewControls(device: PreviewDevice, services: AppServices) {
  return {
    services,
    updateSettings,
    loadTrack,
    getEvents: () => phoneEvents.get(),
    navigateTo: (path: string) => router.push(path as Href),

    /** Jumps ahead and hands the fixes of that time to the app as one batch. */
    async advanceTime(durationS: number): Promise<void> {
      device.clock.advanceBy(durationS * 1000);
      await device.location.deliverDueFixes();
    },

    /** Stores a finished session for the current user and returns its ID. */
    async saveSession(options: SavedSessionOptions = {}): Promise<string> {
      const { points, ...fields } = createSampleSession(options, device.clock.getTimeMs());
      const session = createLocalSession({
        ...fields,
        ...computeStatistics(points, fields.sport),
        id: device.system.createUuid(),
        ownerId: services.account.getUserId(),
        status: 'saved',
        thumbnailPolyline: createThumbnailPolyline(points),
      });
      await services.database.runTransaction(async (transaction) => {
        await insertSession(transaction, session);
        await storePackedTrack(transaction, session.id, points);
      });
      const { photoCount = 0 } = options;
      for (let index = 0; index < photoCount; index++) {
        const point = points[Math.floor(((index + 0.5) / photoCount) * points.length)] ?? null;
        await services.photoStore.addPhoto(session.id, await createPhoto(index), point);
      }
      services.sessionLibrary.notifyChanged();
      if (options.fixes) moveCoastToTrack(points);
      return session.id;
    },
  };
}
