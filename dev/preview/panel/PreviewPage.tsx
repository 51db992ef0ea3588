import { useRef, useState } from 'react';

import { EventLog } from './EventLog';
import { SelectField, SettingCheckbox, SettingSelect, SettingSlider } from './fields';
import { GpsSection } from './GpsSection';
import { PANEL_CSS } from './panelStyles';

const PHONE_SIZES = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};
const SIZE_LABELS = { small: '320 × 568', regular: '390 × 844', large: '430 × 932' };
const COLOR_SCHEMES = { dark: 'Dark', light: 'Light' };
const NETWORKS = { online: 'Online', offline: 'Offline', stalled: 'Connected, requests hang' };
const PERMISSIONS = { undetermined: 'Not asked yet', granted: 'Granted', denied: 'Denied' };
const LOCATION_PERMISSIONS = {
  undetermined: PERMISSIONS.undetermined,
  always: 'Always',
  foreground: 'While using the app',
  approximate: 'Approximate only',
  denied: PERMISSIONS.denied,
};

/** The app in a phone frame, beside the controls of the simulated phone. */
export function PreviewPage() {
  // The frame has its own document, so modals, which attach to the body, stay inside the phone.
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isRunning, setIsRunning] = useState(true);
  const [size, setSize] = useState<keyof typeof PHONE_SIZES>('regular');
  const [colorScheme, setColorScheme] = useState<keyof typeof COLOR_SCHEMES>('dark');

  return (
    <div className="page">
      <style>{PANEL_CSS}</style>
      <div className="phone" style={PHONE_SIZES[size]}>
        {isRunning ? (
          <iframe ref={frameRef} title="Phone" src={location.href} style={{ colorScheme }} />
        ) : (
          'The app is not running.'
        )}
      </div>
      <div className="panel">
        <h1>Gustline preview</h1>
        <GpsSection getControls={() => frameRef.current?.contentWindow?.preview} />
        <section>
          <h2>Phone</h2>
          <SettingSelect label="Network" setting="network" options={NETWORKS} />
          <SettingSlider label="Battery" setting="batteryPct" max={100} unit=" %" />
          <SettingCheckbox label="Locked, app in the background" setting="isLocked" />
          <SettingCheckbox label="Has a dialler" setting="hasDialler" />
          <SettingCheckbox label="Has a mail account" setting="hasMailAccount" />
          <SelectField label="Screen" options={SIZE_LABELS} value={size} onChange={setSize} />
          <SelectField
            label="Appearance"
            options={COLOR_SCHEMES}
            value={colorScheme}
            onChange={setColorScheme}
          />
          <button onClick={() => setIsRunning(!isRunning)}>
            {isRunning ? 'Kill the app' : 'Launch the app'}
          </button>
        </section>
        <section>
          <h2>Compass</h2>
          <SettingCheckbox label="Has a compass" setting="hasCompass" />
          <SettingSlider label="Heading" setting="headingDeg" max={359} unit="°" />
          <SettingCheckbox label="Needs calibration" setting="needsCompassCalibration" />
        </section>
        <section>
          <h2>Permissions</h2>
          <SettingSelect
            label="Location"
            setting="locationPermission"
            options={LOCATION_PERMISSIONS}
          />
          <SettingSelect label="Camera" setting="cameraPermission" options={PERMISSIONS} />
          <SettingSelect
            label="Photo library"
            setting="photoLibraryPermission"
            options={PERMISSIONS}
          />
          <SettingSelect
            label="Notifications"
            setting="notificationPermission"
            options={PERMISSIONS}
          />
          <SettingCheckbox label="Location services on" setting="areLocationServicesEnabled" />
          <SettingCheckbox label="Answer prompts with Allow" setting="isPromptAccepted" />
        </section>
        <EventLog />
      </div>
    </div>
  );
}
