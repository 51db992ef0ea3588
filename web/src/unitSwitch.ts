import { ObservableValue, type ReadonlyObservable } from '@/utils/observableValue';
import type { UnitPreferences } from '@/utils/units';

import { getElement } from './dom';

const STORAGE_KEY = 'units';

function loadPreferences(): UnitPreferences {
  const units = navigator.language === 'en-US' ? 'imperial' : 'metric';
  try {
    return { units, speedInKnots: false, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
  } catch {
    // A browser that blocks cookies also refuses localStorage.
    return { units, speedInKnots: false };
  }
}

/** Wires the header's buttons. The viewer's choice is remembered in this browser. */
export function createUnitSwitch(): ReadonlyObservable<UnitPreferences> {
  const preferences = new ObservableValue(loadPreferences());

  function renderButtons(): void {
    const { units, speedInKnots } = preferences.get();
    const pressedById = {
      metric: units === 'metric',
      imperial: units === 'imperial',
      knots: speedInKnots,
    };
    for (const [id, isPressed] of Object.entries(pressedById)) {
      getElement(id).setAttribute('aria-pressed', String(isPressed));
    }
  }

  function updatePreferences(changes: Partial<UnitPreferences>): void {
    preferences.set({ ...preferences.get(), ...changes });
    renderButtons();
    localStorage.setItem(STORAGE_KEY, JSON.stringify(preferences.get()));
  }

  getElement('metric').onclick = () => updatePreferences({ units: 'metric' });
  getElement('imperial').onclick = () => updatePreferences({ units: 'imperial' });
  getElement('knots').onclick = () =>
    updatePreferences({ speedInKnots: !preferences.get().speedInKnots });
  renderButtons();
  return preferences;
}
