import {
  api,
  type ListLiveRidersApiArg,
  type LiveRiderDetail,
  type LiveRiderList,
} from '@/api/generated';
import type { AppServices } from '@/lib/appServices';
import { getTrackCursor, type LiveTrack, mergeLiveTrack } from '@/lib/riders/liveTrack';
import { createRider, type Rider } from '@/lib/riders/rider';

export interface RiderListRequest extends ListLiveRidersApiArg {
  limit: number;
}

export interface RiderList {
  scope: RiderListRequest['scope'];
  riders: Rider[];
  /** Before the limit. */
  totalCount: number;
}

export interface WatchedRider {
  /** The latest position received. It is kept after the server stops returning one. */
  rider: Rider | null;
  track?: LiveTrack;
  /** Whether the server still returns a position. */
  isAvailable: boolean;
}

// Whoever walks toward a rider can have the screen off for hours, with no network afterwards.
const WATCHED_RIDER_RETENTION_S = 6 * 3600;

// Follows and blocks decide what every one of these queries returns.
const RELATIONS_TAG = 'Relations' as const;
const providesRelations = { providesTags: [RELATIONS_TAG] };
const invalidatesRelations = { invalidatesTags: [RELATIONS_TAG] };

const getTimeMs = (extra: unknown): number => (extra as AppServices).device.clock.getTimeMs();

export const ridersApi = api
  .enhanceEndpoints({
    addTagTypes: [RELATIONS_TAG],
    endpoints: {
      listFollows: providesRelations,
      listBlocks: providesRelations,
      listScores: providesRelations,
      searchUsers: providesRelations,
      getUserProfile: providesRelations,
      followUser: invalidatesRelations,
      unfollowUser: invalidatesRelations,
      removeFollower: invalidatesRelations,
      blockUser: invalidatesRelations,
      unblockUser: invalidatesRelations,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getRiderList: build.query<RiderList, RiderListRequest>({
        ...providesRelations,
        async queryFn(request, { extra }, _options, sendRequest) {
          const reply = await sendRequest({ url: '/live', params: { ...request } });
          if (reply.error) return { error: reply.error };

          const { serverTime, totalCount, riders: positions } = reply.data as LiveRiderList;
          const receivedAtMs = getTimeMs(extra);
          const riders = positions.map((position) =>
            createRider(position, serverTime, receivedAtMs),
          );
          return { data: { scope: request.scope, riders, totalCount } };
        },
      }),

      getWatchedRider: build.query<WatchedRider, string>({
        ...providesRelations,
        keepUnusedDataFor: WATCHED_RIDER_RETENTION_S,
        // `mergeLiveTrack` already keeps the unchanged points, without comparing each of them.
        structuralSharing: false,
        async queryFn(userId, { extra, getState }, _options, sendRequest) {
          const previous = selectWatchedRider(getState(), userId);
          const reply = await sendRequest({
            url: `/live/${encodeURIComponent(userId)}`,
            params: { ...getTrackCursor(previous?.track) },
          });
          if (reply.error?.code === 'not_found') {
            return { data: { rider: previous?.rider ?? null, isAvailable: false } };
          }
          if (reply.error) return { error: reply.error };

          const { serverTime, position, track } = reply.data as LiveRiderDetail;
          return {
            data: {
              rider: createRider(position, serverTime, getTimeMs(extra)),
              track: mergeLiveTrack(previous?.track, position.sessionId, track),
              isAvailable: true,
            },
          };
        },
      }),
    }),
  });

export function selectWatchedRider(state: unknown, userId: string): WatchedRider | undefined {
  const selectEntry = ridersApi.endpoints.getWatchedRider.select(userId);
  return selectEntry(state as Parameters<typeof selectEntry>[0]).data;
}

export const {
  useGetRiderListQuery,
  useGetWatchedRiderQuery,
  useListFollowsQuery,
  useListBlocksQuery,
  useSearchUsersQuery,
  useGetUserProfileQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useRemoveFollowerMutation,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateReportMutation,
} = ridersApi;
