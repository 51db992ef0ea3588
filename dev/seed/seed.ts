import { isAxiosError } from 'axios';

import type { RiderStatus } from '@/api/generated';
import { offsetCoordinate } from '@/utils/geodesy';

import { HOME_SPOT } from '../scenarios/scenarios';
import { ApiUser } from './apiUser';
import { FIX_INTERVAL_S, SimulatedRider, type SimulatedRiderOptions } from './simulatedRider';

interface RiderProfile extends SimulatedRiderOptions {
  name: string;
  isFriend?: boolean;
  riderStatus?: RiderStatus;
}

export const TEST_LOGINS = [
  { name: 'Alex Rivera', email: 'alex@gustline.test' },
  { name: 'Sam Okafor', email: 'sam@gustline.test' },
] as const;

const nearHome = (eastM: number, northM: number) => offsetCoordinate(HOME_SPOT, eastM, northM);

/** A rider with `ageS` has lost signal and does not move. */
const RIDER_PROFILES: RiderProfile[] = [
  { name: 'Mara Lindqvist', origin: nearHome(-1300, -700), isFriend: true },
  { name: 'Iker Montoya', origin: nearHome(900, -1900) },
  { name: 'Noor Haddad', origin: nearHome(-1200, -2600) },
  { name: 'Tomás Ferreira', origin: nearHome(-3600, -1200), sport: 'wind' },
  { name: 'Yuki Tanaka', origin: nearHome(3300, -1000), sport: 'wind' },
  { name: 'Jonas Brandt', scenario: 'flight', isFriend: true },
  {
    name: 'Chiara Rossi',
    scenario: 'flight',
    origin: nearHome(-5000, 4000),
    sport: 'hang_gliding',
  },
  { name: 'Femke de Vries', scenario: 'ride' },
  { name: 'Owen Price', scenario: 'hike' },
  {
    name: 'Léa Fontaine',
    origin: nearHome(300, -4200),
    isFriend: true,
    ageS: 240,
    riderStatus: 'needs_pickup',
  },
];

const DAY_MS = 24 * 3600 * 1000;
const SESSION_AGES_DAYS = [0.3, 6, 41];
const TEST_LOGIN_SCENARIOS = ['kite', 'flight', 'kite', 'ride'] as const;
const LIVE_TRACK_DURATION_S = 600;

const getRiderEmail = (index: number) => `rider${index + 1}@gustline.test`;

/** Null when the account exists from an earlier run. */
async function signUpIfNew(apiUrl: string, name: string, email: string): Promise<ApiUser | null> {
  try {
    return await ApiUser.signUp(apiUrl, name, email);
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 409) return null;
    throw error;
  }
}

async function seedRider(apiUrl: string, profile: RiderProfile, index: number): Promise<ApiUser> {
  const user = await signUpIfNew(apiUrl, profile.name, getRiderEmail(index));
  if (!user) return ApiUser.logIn(apiUrl, getRiderEmail(index));
  for (const [sessionIndex, ageDays] of SESSION_AGES_DAYS.entries()) {
    await user.uploadSession({
      scenario: profile.scenario,
      sport: profile.sport,
      seed: 100 + index * 10 + sessionIndex,
      startTimeMs: Date.now() - ageDays * DAY_MS,
      durationS: 2400 + ((index * 7 + sessionIndex * 3) % 10) * 430,
    });
  }
  return user;
}

async function seedTestLogin(user: ApiUser, friends: ApiUser[], loginIndex: number): Promise<void> {
  for (const friend of friends) await user.befriendUser(friend);
  for (const [index, scenario] of TEST_LOGIN_SCENARIOS.entries()) {
    await user.uploadSession({
      scenario,
      seed: loginIndex * 10 + index,
      startTimeMs: Date.now() - (1 + loginIndex + index * 9) * DAY_MS,
      durationS: 3000 + index * 515,
    });
  }
}

/**
 * Creates the accounts that are missing, through the HTTP API, then keeps the simulated riders
 * live. Returns a follow link and a function that stops them.
 */
export async function seedAndSimulate(apiUrl: string) {
  const riders = await Promise.all(
    RIDER_PROFILES.map(async (profile, index) => {
      const user = await seedRider(apiUrl, profile, index);
      const options = { seed: index + 2, trackDurationS: LIVE_TRACK_DURATION_S, ...profile };
      const rider = await SimulatedRider.goLive(user, options);
      if (profile.riderStatus) await rider.setStatus(profile.riderStatus);
      return { profile, rider };
    }),
  );

  const friends = riders.filter(({ profile }) => profile.isFriend).map(({ rider }) => rider.user);
  for (const [index, { name, email }] of TEST_LOGINS.entries()) {
    const user = await signUpIfNew(apiUrl, name, email);
    if (!user) continue;
    await seedTestLogin(user, friends, index);
    friends.push(user);
  }
  const followedUser = await friends[0]?.updateSettings({ publicFollow: true });

  const interval = setInterval(() => {
    for (const { profile, rider } of riders.filter(({ profile }) => !profile.ageS)) {
      rider.publishNextFix().catch((error) => console.error(`${profile.name}: ${error}`));
    }
  }, FIX_INTERVAL_S * 1000);

  return { followUrl: followedUser?.followUrl, stop: () => clearInterval(interval) };
}
