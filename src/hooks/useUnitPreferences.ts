import { shallowEqual } from 'react-redux';

import type { UnitPreferences } from '@/utils/units';

import { useAppSelector } from './useAppStore';

export function useUnitPreferences(): UnitPreferences {
  return useAppSelector(
    ({ services: { settings } }) => ({
      units: settings.units,
      speedInKnots: settings.speedInKnots,
    }),
    shallowEqual,
  );
}
