import { parse } from 'csv-parse/browser/esm/sync';
import { useState } from 'react';

import { convertRowsToFixes, CSV_OPTIONS } from '../../scenarios/fixRows';
import { type ScenarioName, SCENARIOS } from '../../scenarios/scenarios';
import type { PreviewControls } from '../controls';
import { loadTrack, useSettings } from '../phoneState';
import { SettingSelect, SettingSlider } from './fields';

const SCENARIO_LABELS = Object.fromEntries(
  Object.entries(SCENARIOS).map(([name, { label }]) => [name, label]),
) as Record<ScenarioName, string>;

const GPS_SOURCES = { ...SCENARIO_LABELS, track: 'The loaded CSV file', none: 'No signal' };

export function GpsSection({ getControls }: { getControls(): PreviewControls | undefined }) {
  const { gpsSource } = useSettings();
  const [errorMessage, setErrorMessage] = useState('');
  const scenario = gpsSource === 'track' || gpsSource === 'none' ? undefined : gpsSource;

  async function loadCsvFile(file: File) {
    try {
      loadTrack(convertRowsToFixes(parse(await file.text(), CSV_OPTIONS)));
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <section>
      <h2>GPS and time</h2>
      <SettingSelect label="Source" setting="gpsSource" options={GPS_SOURCES} />
      <label>
        Fixes CSV
        <input
          type="file"
          accept=".csv"
          onChange={({ target }) => target.files?.[0] && loadCsvFile(target.files[0])}
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <SettingSlider label="Clock speed" setting="speedFactor" max={30} unit="×" />
      <button onClick={() => getControls()?.advanceTime(600)}>Skip 10 minutes</button>
      <button
        disabled={!scenario}
        onClick={() => getControls()?.saveSession({ scenario, seed: Date.now() % 1000 })}
      >
        Add a saved session
      </button>
    </section>
  );
}
