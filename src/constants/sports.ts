import type { Sport } from '@/api/generated';

/** Decides which value is shown largest and which rescue service is called. */
export type Terrain = 'water' | 'air' | 'snow' | 'wheels' | 'foot' | 'other';

interface SportDefinition {
  label: string;
  /** A MaterialCommunityIcons glyph. */
  icon: string;
  terrain: Terrain;
  /** A faster segment is a GPS fault; m/s. */
  speedLimitMs: number;
  /** A faster altitude change is a GPS fault; m/s. */
  verticalLimitMs: number;
}

// prettier-ignore
export const SPORTS = {
  kite:         { label: 'Kite',         icon: 'kitesurfing',     terrain: 'water',  speedLimitMs: 35, verticalLimitMs: 3 },
  wind:         { label: 'Wind',         icon: 'sail-boat',       terrain: 'water',  speedLimitMs: 35, verticalLimitMs: 3 },
  paragliding:  { label: 'Paragliding',  icon: 'paragliding',     terrain: 'air',    speedLimitMs: 35, verticalLimitMs: 15 },
  hang_gliding: { label: 'Hang gliding', icon: 'kite-outline',    terrain: 'air',    speedLimitMs: 45, verticalLimitMs: 15 },
  ski:          { label: 'Ski',          icon: 'ski',             terrain: 'snow',   speedLimitMs: 45, verticalLimitMs: 15 },
  snowboard:    { label: 'Snowboard',    icon: 'snowboard',       terrain: 'snow',   speedLimitMs: 45, verticalLimitMs: 15 },
  bike:         { label: 'Bike',         icon: 'bike',            terrain: 'wheels', speedLimitMs: 35, verticalLimitMs: 5 },
  run:          { label: 'Run',          icon: 'run',             terrain: 'foot',   speedLimitMs: 12, verticalLimitMs: 3 },
  hike:         { label: 'Hike',         icon: 'hiking',          terrain: 'foot',   speedLimitMs: 12, verticalLimitMs: 3 },
  other:        { label: 'Other',        icon: 'map-marker-path', terrain: 'other',  speedLimitMs: 60, verticalLimitMs: 15 },
} as const satisfies Record<Sport, SportDefinition>;

export const SPORT_IDS = Object.keys(SPORTS) as Sport[];
