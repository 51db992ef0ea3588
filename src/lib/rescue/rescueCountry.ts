import type * as CountryCoder from '@rapideditor/country-coder';

import {
  FALLBACK_RESCUE_NUMBERS,
  RESCUE_NUMBERS,
  TERRITORY_COUNTRY_CODES,
  type CountryRescueNumbers,
} from '@/constants/rescueNumbers';
import type { Coordinate } from '@/utils/geodesy';

/** Works offline and a few kilometres offshore. Null on the open sea. */
export function findRescueCountry({ lat, lon }: Coordinate): CountryRescueNumbers | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- indexes all borders, so not at launch
  const { feature } = require('@rapideditor/country-coder') as typeof CountryCoder;
  const territory = feature([lon, lat], { level: 'territory', withProp: 'iso1A2' })?.properties;
  if (!territory?.iso1A2) return null;

  const countryCode = TERRITORY_COUNTRY_CODES[territory.iso1A2] ?? territory.iso1A2;
  return RESCUE_NUMBERS[countryCode] ?? { ...FALLBACK_RESCUE_NUMBERS, name: territory.nameEn };
}
