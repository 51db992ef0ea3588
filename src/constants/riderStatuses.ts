import type { RiderStatus } from '@/api/generated';

import type { ColorRole } from './theme';

interface RiderStatusDefinition {
  /** As the rider says it. */
  label: string;
  /** An Ionicons glyph. */
  icon: string;
  color: ColorRole;
}

// prettier-ignore
export const RIDER_STATUSES = {
  ok:           { label: "I'm OK",        icon: 'checkmark-circle-outline', color: 'accent' },
  needs_pickup: { label: 'Need a pickup', icon: 'car-outline',              color: 'warning' },
  needs_help:   { label: 'Need help',     icon: 'alert-circle',             color: 'danger' },
} as const satisfies Record<RiderStatus, RiderStatusDefinition>;
