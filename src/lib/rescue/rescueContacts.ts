import type { Sport } from '@/api/generated';
import type { CountryRescueNumbers, RescueContact } from '@/constants/rescueNumbers';
import { SPORTS } from '@/constants/sports';

export interface RescueContacts {
  /** What "Call rescue" dials. */
  primary: RescueContact;
  /** Holds the general number whenever that is not the primary one. */
  alternatives: RescueContact[];
  instruction: string | null;
}

const MOUNTAIN_SPORTS: readonly Sport[] = [
  'paragliding',
  'hang_gliding',
  'ski',
  'snowboard',
  'hike',
];

/** A position does not tell a lake from the sea, so the sea number is never the primary one. */
export function selectRescueContacts(country: CountryRescueNumbers, sport: Sport): RescueContacts {
  const isOnWater = SPORTS[sport].terrain === 'water';
  const isInMountains = MOUNTAIN_SPORTS.includes(sport);
  const general = { label: 'Emergency number', number: country.generalNumber };

  const prefersMountainService = isOnWater ? country.isMountainServiceForWater : isInMountains;
  const primary = (prefersMountainService && country.mountain) || general;
  const candidates = [
    general,
    isOnWater ? country.sea : country.mountain,
    country.mountainFromForeignSim,
  ];

  const landInstruction = isInMountains ? country.mountainInstruction : undefined;
  return {
    primary,
    alternatives: candidates
      .filter((contact) => contact !== undefined)
      .filter((contact) => contact !== primary),
    instruction: (isOnWater ? country.seaInstruction : landInstruction) ?? null,
  };
}
