import type { RiderStatus } from '@/api/generated';

import type { ColorRole } from './theme';

interface RiderStatusDefinition {
  /** As the rider says it. */
  ownLabel: string;
  /** As others read it. */
  label: string;
  /** An Ionicons glyph. */
  icon: string;
  color: ColorRole;
}

// prettier-ignore
export const RIDER_STATUSES = {
  ok:           { ownLabel: "I'm OK",        label: 'OK',             icon: 'checkmark-circle-outline', color: 'accent' },
  needs_pickup: { ownLabel: 'Need a pickup', label: 'Needs a pickup', icon: 'car-outline',              color: 'warning' },
  needs_help:   { ownLabel: 'Need help',     label: 'Needs help',     icon: 'alert-circle',             color: 'danger' },
} as const satisfies Record<RiderStatus, RiderStatusDefinition>;
