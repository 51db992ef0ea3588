import type { LivePosition, LiveRiderDetail, LiveRiderList, LiveSort } from '@/api/generated';
import { computeDistanceM } from '@/utils/geodesy';

import {
  formatTime,
  requireRow,
  validateField,
  type Handlers,
  type OperationRequest,
  type Reply,
} from '../operation';

const MAX_ONLINE_AGE_MS = 60_000;
const MAX_LIVE_AGE_MS = 10 * 60_000;
const MAX_RETAINED_AGE_MS = 24 * 3_600_000;
const UNKNOWN_SORT_VALUE = Number.MIN_SAFE_INTEGER;

const SORT_FIELDS = {
  altitude: 'altM',
  climb: 'climbMs',
  speed: 'speedMs',
  max_speed: 'maxSpeedMs',
  session_distance: 'distanceM',
} as const;

/** What the caller may see of a rider, or null. */
function findVisibleRider({ tables, timeMs, userId: viewerId }: OperationRequest, riderId: string) {
  const row = tables.livePositions.get(riderId);
  if (!row || tables.isHidden(viewerId, riderId)) return null;

  const { displayName, liveVisibility } = requireRow(tables.users.get(riderId)).user;
  const ageMs = timeMs - Date.parse(row.position.updatedAt);
  const isLive = !row.position.isEnded && ageMs < MAX_LIVE_AGE_MS;
  const isFriend = tables.isSelfOrFriend(viewerId, riderId);
  const isVisible = isFriend
    ? ageMs < MAX_RETAINED_AGE_MS
    : isLive && liveVisibility === 'everyone';
  if (!isVisible) return null;

  const hiddenValues = isFriend ? {} : { batteryPct: null, riderStatus: null };
  return { isLive, track: row.track, position: { ...row.position, displayName, ...hiddenValues } };
}

function isInBoundingBox({ lat, lon }: LivePosition, bbox: string): boolean {
  const [west = 0, south = 0, east = 0, north = 0] = bbox.split(',').map(Number);
  const isWithinLongitudes = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isWithinLongitudes && lat >= south && lat <= north;
}

/** A higher value sorts first. */
function computeSortValue(
  { tables, userId, timeMs, parameters }: OperationRequest,
  position: LivePosition,
): number {
  const sort = parameters.sort as LiveSort | undefined;
  if (!sort) return Number(tables.isSelfOrFollowed(userId, position.userId));
  const isSilent = position.isEnded || timeMs - Date.parse(position.updatedAt) > MAX_ONLINE_AGE_MS;
  if (isSilent && (sort === 'speed' || sort === 'climb')) return UNKNOWN_SORT_VALUE;
  if (sort !== 'proximity') return position[SORT_FIELDS[sort]] ?? UNKNOWN_SORT_VALUE;
  const [lat = 0, lon = 0] = parameters.origin?.split(',').map(Number) ?? [];
  return -computeDistanceM({ lat, lon }, position);
}

export const liveViewingHandlers = {
  listLiveRiders(request: OperationRequest): Reply<LiveRiderList> {
    const { tables, userId, timeMs } = request;
    const { bbox, origin, sort, scope, limit } = request.parameters;
    validateField('origin', sort !== 'proximity' || origin !== undefined);

    const riders = [...tables.livePositions.keys()]
      .filter((riderId) => scope !== 'following' || tables.isSelfOrFollowed(userId, riderId))
      .flatMap((riderId) => findVisibleRider(request, riderId) ?? [])
      .filter(({ position }) => !bbox || isInBoundingBox(position, bbox))
      .sort(
        (a, b) =>
          Number(b.isLive) - Number(a.isLive) ||
          computeSortValue(request, b.position) - computeSortValue(request, a.position),
      )
      .map(({ position }) => position);
    return {
      body: {
        serverTime: formatTime(timeMs),
        totalCount: riders.length,
        riders: riders.slice(0, Number(limit ?? Infinity)),
      },
    };
  },

  getLiveRider(request: OperationRequest): Reply<LiveRiderDetail> {
    const { userId: riderId = '', sessionId, afterSequenceNumber = -1 } = request.parameters;
    const { position, track } = requireRow(findVisibleRider(request, riderId));
    const knownSequenceNumber = sessionId === position.sessionId ? Number(afterSequenceNumber) : -1;
    return {
      body: {
        serverTime: formatTime(request.timeMs),
        position,
        track: track.filter(({ sequenceNumber }) => sequenceNumber > knownSequenceNumber),
      },
    };
  },
} satisfies Handlers;
