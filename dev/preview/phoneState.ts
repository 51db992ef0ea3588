import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/device/deviceServices';
import { offsetCoordinate } from '@/utils/geodesy';
import type { ReadonlyObservable } from '@/utils/observableValue';
import type { Fix, TrackPoint } from '@/utils/trackPoint';

import { DEFAULT_SETTINGS, type PreviewSettings, SETTINGS_STORAGE_KEY } from './settings';
import { createLocalStorageValue } from './localStorageValue';

/** Something that the app handed to the operating system. */
export interface PhoneEvent {
  kind:
    'dialler' | 'settings' | 'notification' | 'share' | 'mail' | 'clipboard' | 'photo' | 'crash';
  text: string;
  fileUris: string[];
}

const MAX_EVENT_COUNT = 50;
const MAX_WATER_ALTITUDE_M = 20;

const changedSettings = createLocalStorageValue<Partial<PreviewSettings>>(SETTINGS_STORAGE_KEY, {});

/** Oldest first. */
export const phoneEvents = createLocalStorageValue<PhoneEvent[]>('preview.events', []);
export const loadedTrack = createLocalStorageValue<Fix[]>('preview.track', []);

export const getSettings = (): PreviewSettings => ({
  ...DEFAULT_SETTINGS,
  ...changedSettings.get(),
});

export function updateSettings(changes: Partial<PreviewSettings>): void {
  changedSettings.set({ ...changedSettings.get(), ...changes });
}

export function watchSetting<Key extends keyof PreviewSettings>(
  key: Key,
  listener: (value: PreviewSettings[Key]) => void,
): Unsubscribe {
  let lastValue = getSettings()[key];
  return changedSettings.subscribe(() => {
    const value = getSettings()[key];
    if (value === lastValue) return;
    lastValue = value;
    listener(value);
  });
}

export function logEvent(kind: PhoneEvent['kind'], text: string, fileUris: string[] = []): void {
  phoneEvents.set([...phoneEvents.get(), { kind, text, fileUris }].slice(-MAX_EVENT_COUNT));
}

/** Moves the map's coast so that a track at sea level lies on water and any other on land. */
export function moveCoastToTrack(fixes: readonly TrackPoint[]): void {
  const isOnWater = fixes.every((fix) => (fix.altM ?? 0) < MAX_WATER_ALTITUDE_M);
  const sortedFixes = [...fixes].sort((first, second) => first.lat - second.lat);
  const edgeFix = sortedFixes.at(isOnWater ? -1 : 0);
  if (edgeFix)
    updateSettings({ coastOrigin: offsetCoordinate(edgeFix, 0, isOnWater ? 0 : -50_000) });
}

/** Makes `fixes` the GPS source, replayed from now. */
export function loadTrack(fixes: Fix[]): void {
  loadedTrack.set(fixes);
  moveCoastToTrack(fixes);
  updateSettings({ gpsSource: 'track' });
}

export function useObservable<Value>(observable: ReadonlyObservable<Value>): Value {
  return useSyncExternalStore(
    (listener) => observable.subscribe(listener),
    () => observable.get(),
  );
}

export function useSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...useObservable(changedSettings) };
}
