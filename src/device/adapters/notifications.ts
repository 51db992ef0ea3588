import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { themes } from '@/constants/theme';

import type { KeyValueStorage, NotificationService, PermissionStatus } from '../deviceServices';

const CHANNEL = { id: 'warnings', name: 'Warnings', importance: AndroidImportance.HIGH };
/** The drawable that expo-location's plugin generates from assets/notification-icon.png. */
const SMALL_ICON = 'location_foreground_service_icon';
const WAS_REQUESTED_KEY = 'notificationPermissionRequested';

export function createNotificationService(storage: KeyValueStorage): NotificationService {
  async function toStatus({
    authorizationStatus,
  }: NotificationSettings): Promise<PermissionStatus> {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android also reports DENIED before the first request.
    const wasRequested = Platform.OS === 'ios' || (await storage.getItem(WAS_REQUESTED_KEY));
    return wasRequested ? 'denied' : 'undetermined';
  }

  // Without a handler, notifee warns about every notification event in the background.
  notifee.onBackgroundEvent(async () => undefined);

  return {
    getPermission: () => notifee.getNotificationSettings().then(toStatus),

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await storage.setItem(WAS_REQUESTED_KEY, 'true');
      return toStatus(settings);
    },

    async showNotification({ title, body }) {
      await notifee.createChannel({ ...CHANNEL, sound: 'default' });
      await notifee.displayNotification({
        title,
        body,
        ios: { sound: 'default' },
        android: {
          channelId: CHANNEL.id,
          smallIcon: SMALL_ICON,
          color: themes.daylight.colors.accent,
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
