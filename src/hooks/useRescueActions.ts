import { useState } from 'react';

import { FALLBACK_RESCUE_NUMBERS, type CountryRescueNumbers } from '@/constants/rescueNumbers';
import { selectRescueContacts } from '@/lib/rescue/rescueContacts';
import { findRescueCountry } from '@/lib/rescue/rescueCountry';
import { createPositionMessage, type RescuePosition } from '@/lib/rescue/rescuePosition';

import { useAppSelector } from './useAppStore';
import { useCurrentTime } from './useCurrentTime';
import { useOwnFix } from './useOwnFix';
import { useServices } from './useServices';
import { useUnitPreferences } from './useUnitPreferences';

/** An older cached fix can be from before a journey, and 112 is safer than a wrong country. */
const MAX_COUNTRY_FIX_AGE_MS = 6 * 3_600_000;

interface RescueOptions {
  /** Another rider's position, which is copied and sent with the user's own. */
  riderPosition?: RescuePosition | null;
  /** Replaces the country of the position. */
  chosenCountry?: CountryRescueNumbers | null;
}

/** Needs no account, network, recording, permission or fix. */
export function useRescueActions({ riderPosition, chosenCountry }: RescueOptions = {}) {
  const { device, runDetached } = useServices();
  const units = useUnitPreferences();
  const sport = useAppSelector((state) => state.services.preferences.sport);
  const ownPosition: RescuePosition | null = useOwnFix();
  const timeMs = useCurrentTime(60_000);
  const [undialledNumber, setUndialledNumber] = useState<string | null>(null);

  // A short number works only in the country that the call is made from.
  const callerPosition = [ownPosition, riderPosition].find(
    (position) => position && timeMs - position.timestampMs <= MAX_COUNTRY_FIX_AGE_MS,
  );
  const detectedCountry = callerPosition ? findRescueCountry(callerPosition) : null;
  const contacts = selectRescueContacts(
    chosenCountry ?? detectedCountry ?? FALLBACK_RESCUE_NUMBERS,
    sport,
  );

  const createMessage = () =>
    [riderPosition, ownPosition]
      .flatMap((position) => (position ? createPositionMessage(position, units) : []))
      .join('\n\n');

  function callNumber(phoneNumber: string): void {
    setUndialledNumber(null);
    device.system.openDialler(phoneNumber).catch(() => setUndialledNumber(phoneNumber));
  }

  return {
    ownPosition,
    detectedCountry,
    contacts,
    /** The number for which the dialler did not open. Show it with `UndialledNumber`. */
    undialledNumber,
    /** Copying and sending need one. */
    hasPosition: Boolean(ownPosition ?? riderPosition),
    callNumber,
    copyPosition: () => device.sharing.copyText(createMessage()),
    sendPosition: () => runDetached(device.sharing.shareText(createMessage())),
  };
}
