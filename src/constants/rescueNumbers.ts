// Check every number against its service's own page before a release: see docs/releasing.md.

export interface RescueContact {
  label: string;
  /** A string, because leading zeros matter. Spaces are for reading and are not dialled. */
  number: string;
}

export interface CountryRescueNumbers {
  name: string;
  /** Works on any operator's network. */
  generalNumber: string;
  mountain?: RescueContact;
  /** How to reach the `mountain` service with a SIM card from another country. */
  mountainFromForeignSim?: RescueContact;
  /** True when kite and wind riders call the `mountain` service too. */
  isMountainServiceForWater?: boolean;
  sea?: RescueContact;
  /** What to tell the operator of the general number. */
  mountainInstruction?: string;
  seaInstruction?: string;
}

/** For any other country, and for an unknown position. */
export const FALLBACK_RESCUE_NUMBERS: CountryRescueNumbers = {
  name: 'Other country',
  generalNumber: '112',
};

/** By ISO 3166-1 alpha-2 code, in the order of their names. */
export const RESCUE_NUMBERS: Record<string, CountryRescueNumbers> = {
  AU: { name: 'Australia', generalNumber: '000' },
  AT: {
    name: 'Austria',
    generalNumber: '112',
    mountain: { label: 'Mountain rescue', number: '140' },
  },
  BR: { name: 'Brazil', generalNumber: '193', sea: { label: 'At sea', number: '185' } },
  CA: { name: 'Canada', generalNumber: '911' },
  FR: { name: 'France', generalNumber: '112', sea: { label: 'At sea', number: '196' } },
  DE: { name: 'Germany', generalNumber: '112', sea: { label: 'At sea', number: '+49 421 536870' } },
  IT: { name: 'Italy', generalNumber: '112', sea: { label: 'At sea', number: '1530' } },
  NZ: {
    name: 'New Zealand',
    generalNumber: '111',
    mountainInstruction: 'Ask for Police.',
    seaInstruction: 'Ask for Police.',
  },
  NO: { name: 'Norway', generalNumber: '112', sea: { label: 'At sea', number: '120' } },
  ZA: {
    name: 'South Africa',
    generalNumber: '112',
    sea: { label: 'At sea: NSRI', number: '087 094 9774' },
  },
  ES: { name: 'Spain', generalNumber: '112', sea: { label: 'At sea', number: '900 202 202' } },
  CH: {
    name: 'Switzerland',
    generalNumber: '112',
    mountain: { label: 'Rega air rescue', number: '1414' },
    mountainFromForeignSim: { label: 'Rega, foreign SIM', number: '+41 333 333 333' },
    isMountainServiceForWater: true,
  },
  GB: {
    name: 'United Kingdom',
    generalNumber: '999',
    mountainInstruction: 'Ask for Police, then Mountain Rescue.',
    seaInstruction: 'At sea, ask for the Coastguard.',
  },
  US: { name: 'USA', generalNumber: '911' },
};

/** Territories with a code of their own that use their country's numbers. Others do not. */
export const TERRITORY_COUNTRY_CODES: Record<string, string> = {
  IC: 'ES', // Canary Islands
  EA: 'ES', // Ceuta and Melilla
  FX: 'FR', // Metropolitan France
  PR: 'US',
  VI: 'US',
  GU: 'US',
};
