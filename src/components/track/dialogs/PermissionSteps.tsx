import { useEffect, useState } from 'react';

import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useServices } from '@/hooks/useServices';
import { findLocationProblem, type LocationProblem } from '@/lib/recording/locationMonitor';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';

interface ProblemText {
  title: string;
  /** For the banner. */
  summary: string;
  explanation: string;
}

export const LOCATION_PROBLEM_TEXTS: Record<LocationProblem | 'resolved', ProblemText> = {
  undetermined: {
    title: 'Allow location',
    summary: 'Gustline needs your location to record.',
    explanation:
      'Gustline records your track, speed and altitude from GPS, also while the phone is locked. ' +
      'Your position stays on this phone unless you go live or upload a session.',
  },
  denied: {
    title: 'Location access is off',
    summary: 'Location access is off, so nothing can be recorded.',
    explanation:
      'Gustline cannot record without your location. Open the phone’s settings and allow ' +
      'location for Gustline.',
  },
  approximate: {
    title: 'Precise location is off',
    summary: 'Recording needs precise location.',
    explanation:
      'An approximate position can be kilometres off, too rough for a track or a speed. Open the ' +
      'phone’s settings and turn on precise location for Gustline.',
  },
  servicesOff: {
    title: 'Location is switched off',
    summary: 'Location is switched off on this phone.',
    explanation:
      'Gustline cannot get a GPS position while location is off for the whole phone. Switch it ' +
      'on in the phone’s settings, then come back.',
  },
  // The user has returned from the phone's settings with the sheet still open.
  resolved: { title: 'Location is on', summary: '', explanation: 'You are ready to record.' },
};

interface StepProps {
  onClose(): void;
}

export function LocationStep({ onClose, onReady = onClose }: StepProps & { onReady?(): void }) {
  const { runDetached } = useServices();
  const { problem, requestPermission, openSettings } = useLocationAccess();

  async function requestAccess(): Promise<void> {
    if (!findLocationProblem(await requestPermission())) onReady();
  }

  return (
    <>
      <AppText color="secondaryText">
        {LOCATION_PROBLEM_TEXTS[problem ?? 'resolved'].explanation}
      </AppText>
      {problem === null || problem === 'undetermined' ? (
        <Button label="Continue" onPress={() => runDetached(requestAccess())} />
      ) : (
        <Button label="Open settings" icon="settings-outline" onPress={openSettings} />
      )}
      <Button label="Not now" variant="plain" onPress={onClose} />
    </>
  );
}

export function BackgroundLocationStep({ onClose }: StepProps) {
  const { locationMonitor, runDetached } = useServices();
  const { openSettings } = useLocationAccess();
  // The system asks only once; after a refusal, its settings are the only way.
  const [wasRefused, setWasRefused] = useState(false);

  async function requestAccess(): Promise<void> {
    const { permission } = await locationMonitor.requestBackgroundPermission();
    if (permission === 'always') onClose();
    else setWasRefused(true);
  }

  function leaveForSettings(): void {
    onClose();
    openSettings();
  }

  return (
    <>
      <AppText color="secondaryText">
        Set location access to “Always”, so that recording and Live carry on if the phone closes
        Gustline in the background. It is used only between Start and Stop.
      </AppText>
      {wasRefused ? (
        <Button label="Open settings" icon="settings-outline" onPress={leaveForSettings} />
      ) : (
        <Button label="Continue" onPress={() => runDetached(requestAccess())} />
      )}
      <Button label="Not now" variant="plain" onPress={onClose} />
    </>
  );
}

export function NotificationsStep({ onClose }: StepProps) {
  const { device, preferences, runDetached } = useServices();
  useEffect(
    () => runDetached(preferences.update({ wereNotificationsOffered: true })),
    [preferences, runDetached],
  );
  return (
    <>
      <AppText color="secondaryText">
        You are recording. With notifications, Gustline can warn you about a low battery or full
        storage while the phone is locked.
      </AppText>
      <Button
        label="Continue"
        onPress={() => runDetached(device.notifications.requestPermission().finally(onClose))}
      />
      <Button label="Not now" variant="plain" onPress={onClose} />
    </>
  );
}
