import type { StyleProp, ViewStyle } from 'react-native';

import type { RiderStatus } from '@/api/generated';
import { RIDER_STATUSES } from '@/constants/riderStatuses';

import { Pill } from '../common/Pill';

interface RiderStatusPillProps {
  /** Null when the viewer may not see it. */
  riderStatus: RiderStatus | null;
  style?: StyleProp<ViewStyle>;
}

/** Another rider's call for a pickup or for help. Shows nothing while they are OK. */
export function RiderStatusPill({ riderStatus, style }: RiderStatusPillProps) {
  if (riderStatus === null || riderStatus === 'ok') return null;
  const { label, icon, color } = RIDER_STATUSES[riderStatus];
  return <Pill label={label} icon={icon} color={color} style={style} />;
}
