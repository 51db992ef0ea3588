import { FALLBACK_RESCUE_NUMBERS, RESCUE_NUMBERS } from '@/constants/rescueNumbers';
import { SPORT_IDS } from '@/constants/sports';

import { selectRescueContacts } from './rescueContacts';

function listNumbers(country, sport) {
  const { primary, alternatives } = selectRescueContacts(country, sport);
  return [primary, ...alternatives].map(({ number }) => number);
}

test.each([
  ['CH', 'paragliding', ['1414', '112', '+41 333 333 333']],
  ['CH', 'kite', ['1414', '112', '+41 333 333 333']],
  ['CH', 'bike', ['112', '1414', '+41 333 333 333']],
  ['AT', 'hike', ['140', '112']],
  ['AT', 'snowboard', ['140', '112']],
  ['AT', 'run', ['112', '140']],
  ['AT', 'wind', ['112']],
  ['FR', 'kite', ['112', '196']],
  ['FR', 'ski', ['112']],
  ['BR', 'wind', ['193', '185']],
  ['AU', 'kite', ['000']],
])('in %s, %s offers %j in that order', (countryCode, sport, expected) => {
  expect(listNumbers(RESCUE_NUMBERS[countryCode], sport)).toEqual(expected);
});

test('offers the general number exactly once for every country and sport', () => {
  for (const country of [...Object.values(RESCUE_NUMBERS), FALLBACK_RESCUE_NUMBERS]) {
    for (const sport of SPORT_IDS) {
      const matches = listNumbers(country, sport).filter(
        (number) => number === country.generalNumber,
      );
      expect(matches).toHaveLength(1);
    }
  }
});

test.each([
  ['kite', 'At sea, ask for the Coastguard.'],
  ['hang_gliding', 'Ask for Police, then Mountain Rescue.'],
  ['bike', null],
])('says whom to ask for in the United Kingdom for %s', (sport, expected) => {
  expect(selectRescueContacts(RESCUE_NUMBERS.GB, sport).instruction).toBe(expected);
});
