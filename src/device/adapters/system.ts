import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemService } from '../deviceServices';

const KEEP_AWAKE_TAG = 'gustline';

const HAPTICS = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const systemService: SystemService = {
  // There is no canOpenURL check, because it can deny a dialler that works.
  async openDialler(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`);
  },

  openAppSettings: () => Linking.openSettings(),

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),

  playHaptic(kind) {
    // A phone without a vibration motor rejects.
    HAPTICS[kind]().catch(() => undefined);
  },

  createUuid: () => randomUUID(),
};
