import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Sport } from '@/api/generated';
import { SPORTS, type Terrain } from '@/constants/sports';
import { themes } from '@/constants/theme';

import type { CrashReporter, LocationAccess, LocationService } from '../deviceServices';
import { toFix, type AltitudeDatum } from './fixConversion';
import { toPermissionStatus } from './permissionStatus';
import { toUnsubscribe } from './subscription';

const TASK_NAME = 'gustline-recording';
const TASK_INTERVAL_MS = 5000;
const WATCH_INTERVAL_MS = 1000;

// Any other accuracy has a minimum distance on Android, so a stationary rider would get no fixes.
const GPS_OPTIONS = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0 };

// The task's altitude is ellipsoidal on both platforms.
const FOREGROUND_DATUM: AltitudeDatum = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';

const ACTIVITY_TYPES: Record<Terrain, Location.ActivityType> = {
  air: Location.ActivityType.Airborne,
  water: Location.ActivityType.OtherNavigation,
  snow: Location.ActivityType.Fitness,
  wheels: Location.ActivityType.Fitness,
  foot: Location.ActivityType.Fitness,
  other: Location.ActivityType.OtherNavigation,
};

async function getPermission(): Promise<LocationAccess['permission']> {
  const foreground = await Location.getForegroundPermissionsAsync();
  const status = toPermissionStatus(foreground);
  if (status !== 'granted') return status;

  const isPrecise = foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
  if (!isPrecise) return 'approximate';

  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'foreground';
}

async function getAccess(): Promise<LocationAccess> {
  return {
    permission: await getPermission(),
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

/** Also runs when the task is registered: that restarts Android's service after a process death. */
function startTask(sport: Sport): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...GPS_OPTIONS,
    timeInterval: TASK_INTERVAL_MS,
    activityType: ACTIVITY_TYPES[SPORTS[sport].terrain],
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Recording your session',
      notificationBody: 'Open Gustline to see your track or to stop.',
      notificationColor: themes.daylight.colors.accent,
      killServiceOnDestroy: false,
    },
  });
}

export function createLocationService({ reportError }: CrashReporter): LocationService {
  return {
    getAccess,
    startTask,

    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getAccess();
    },

    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      return getAccess();
    },

    watchFixes(listener) {
      const subscription = Location.watchPositionAsync(
        { ...GPS_OPTIONS, timeInterval: WATCH_INTERVAL_MS, mayShowUserSettingsDialog: false },
        (location) => listener(toFix(location, FOREGROUND_DATUM)),
      );
      return toUnsubscribe(subscription, reportError);
    },

    async getLastKnownFix() {
      const { granted } = await Location.getForegroundPermissionsAsync();
      const location = granted ? await Location.getLastKnownPositionAsync() : null;
      return location && toFix(location, FOREGROUND_DATUM);
    },

    defineTask(handler) {
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
        TASK_NAME,
        async ({ data }) => {
          // An event without locations carries a receiver error, such as a lost signal.
          if (!data?.locations) return;
          const fixes = data.locations.map((location) => toFix(location, 'ellipsoid'));
          await handler(fixes).catch(reportError);
        },
      );
    },

    async stopTask() {
      // Stopping a task that is not registered rejects.
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
