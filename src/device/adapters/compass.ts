import { watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import { normalizeBearing } from '@/utils/geodesy';

import type { CompassService, CrashReporter } from '../deviceServices';
import { toUnsubscribe } from './subscription';

const UNKNOWN_HEADING = -1;
/** On the scale from 0 to 3; iOS reports 2 for an error of up to 35°. */
const MIN_HEADING_ACCURACY = 2;
// The Earth's field is between 22 and 67 µT everywhere; anything else is a magnet or steel nearby.
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;
const FIELD_INTERVAL_MS = 1000;

export function createCompassService({ reportError }: CrashReporter): CompassService {
  return {
    isAvailable: () => Magnetometer.isAvailableAsync(),

    watchHeading(listener) {
      let isFieldDisturbed = false;
      Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
      const fieldSubscription = Magnetometer.addListener(({ x, y, z }) => {
        const fieldMicrotesla = Math.hypot(x, y, z);
        isFieldDisturbed =
          fieldMicrotesla < MIN_FIELD_MICROTESLA || fieldMicrotesla > MAX_FIELD_MICROTESLA;
      });

      const headingSubscription = watchHeadingAsync(({ trueHeading, magHeading, accuracy }) =>
        listener({
          // Other negative angles are valid on Android.
          headingDeg: normalizeBearing(trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading),
          needsCalibration: isFieldDisturbed || accuracy < MIN_HEADING_ACCURACY,
        }),
      );
      const unsubscribeHeading = toUnsubscribe(headingSubscription, reportError);

      return () => {
        fieldSubscription.remove();
        unsubscribeHeading();
      };
    },
  };
}
