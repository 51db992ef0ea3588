import {
  FALLBACK_RESCUE_NUMBERS,
  RESCUE_NUMBERS,
  type CountryRescueNumbers,
} from '@/constants/rescueNumbers';

import { OptionList } from '../common/OptionList';

const COUNTRY_OPTIONS = [...Object.values(RESCUE_NUMBERS), FALLBACK_RESCUE_NUMBERS].map(
  (country) => ({
    value: country,
    label: country.name,
  }),
);

interface CountryListProps {
  detectedCountry: CountryRescueNumbers | null;
  /** Null follows the position. */
  chosenCountry: CountryRescueNumbers | null;
  onSelect(country: CountryRescueNumbers | null): void;
}

export function CountryList({ detectedCountry, chosenCountry, onSelect }: CountryListProps) {
  const automaticOption = {
    value: null,
    label: 'From my position',
    description:
      detectedCountry?.name ??
      `Country unknown, so ${FALLBACK_RESCUE_NUMBERS.generalNumber} is used`,
  };
  return (
    <OptionList
      options={[automaticOption, ...COUNTRY_OPTIONS]}
      selectedValue={chosenCountry}
      onSelect={onSelect}
    />
  );
}
