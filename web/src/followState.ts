import type { PublicLiveRider } from '@/api/generated';
import { getTrackCursor, type LiveTrack, mergeLiveTrack } from '@/lib/riders/liveTrack';
import { createRider, type Rider } from '@/lib/riders/rider';

export interface FollowState {
  /** The outcome of the latest request. */
  connection: 'loading' | 'connected' | 'lost' | 'refused';
  /** The latest reply. It is kept while the connection is lost. */
  reply?: PublicLiveRider;
  rider?: Rider;
  track?: LiveTrack;
}

export interface FollowLink {
  userId: string;
  followKey: string;
}

const REQUEST_TIMEOUT_MS = 10_000;
/** An unknown link, and one with a malformed user ID. */
const REFUSAL_STATUSES = [400, 404, 422];

/** Reads `/follow/{userId}#{followKey}`. */
export function parseFollowLink({ pathname, hash }: Location): FollowLink {
  return { userId: pathname.split('/')[2] ?? '', followKey: hash.slice(1) };
}

/** Requests only the track points that `state` lacks. Never rejects. */
export async function fetchNextState(link: FollowLink, state: FollowState): Promise<FollowState> {
  const query = new URLSearchParams({ followKey: link.followKey });
  for (const [name, value] of Object.entries(getTrackCursor(state.track))) {
    query.set(name, String(value));
  }

  try {
    const response = await fetch(`/public/live/${link.userId}?${query}`, {
      cache: 'no-store',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (REFUSAL_STATUSES.includes(response.status)) return { connection: 'refused' };
    if (!response.ok) return { ...state, connection: 'lost' };

    const reply = (await response.json()) as PublicLiveRider;
    if (!reply.position) return { connection: 'connected', reply };
    return {
      connection: 'connected',
      reply,
      rider: createRider(reply.position, reply.serverTime, Date.now()),
      track: mergeLiveTrack(state.track, reply.position.sessionId, reply.track),
    };
  } catch {
    return { ...state, connection: 'lost' };
  }
}
