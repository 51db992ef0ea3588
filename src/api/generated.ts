import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.logInRequest,
      }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.requestPasswordResetRequest,
      }),
    }),
    confirmPasswordReset: build.mutation<
      ConfirmPasswordResetApiResponse,
      ConfirmPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: 'POST',
        body: queryArg.confirmPasswordResetRequest,
      }),
    }),
    refreshToken: build.mutation<RefreshTokenApiResponse, RefreshTokenApiArg>({
      query: () => ({ url: `/auth/refresh`, method: 'POST' }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg.signUpRequest,
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: () => ({ url: `/blocks` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    removeFollower: build.mutation<RemoveFollowerApiResponse, RemoveFollowerApiArg>({
      query: (queryArg) => ({
        url: `/followers/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    listFollows: build.query<ListFollowsApiResponse, ListFollowsApiArg>({
      query: () => ({ url: `/follows` }),
    }),
    followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
      query: (queryArg) => ({
        url: `/follows/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>({
      query: (queryArg) => ({
        url: `/follows/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    listLiveRiders: build.query<ListLiveRidersApiResponse, ListLiveRidersApiArg>({
      query: (queryArg) => ({
        url: `/live`,
        params: {
          bbox: queryArg.bbox,
          origin: queryArg.origin,
          sort: queryArg.sort,
          scope: queryArg.scope,
          limit: queryArg.limit,
        },
      }),
    }),
    publishLivePosition: build.mutation<PublishLivePositionApiResponse, PublishLivePositionApiArg>({
      query: (queryArg) => ({
        url: `/live`,
        method: 'PUT',
        body: queryArg.publishLivePositionRequest,
      }),
    }),
    endLiveSession: build.mutation<EndLiveSessionApiResponse, EndLiveSessionApiArg>({
      query: (queryArg) => ({
        url: `/live`,
        method: 'DELETE',
        params: {
          sessionId: queryArg.sessionId,
          sequenceNumber: queryArg.sequenceNumber,
        },
      }),
    }),
    setRiderStatus: build.mutation<SetRiderStatusApiResponse, SetRiderStatusApiArg>({
      query: (queryArg) => ({
        url: `/live/rider-status`,
        method: 'PUT',
        body: queryArg.setRiderStatusRequest,
      }),
    }),
    getLiveRider: build.query<GetLiveRiderApiResponse, GetLiveRiderApiArg>({
      query: (queryArg) => ({
        url: `/live/${encodeURIComponent(String(queryArg.userId))}`,
        params: {
          sessionId: queryArg.sessionId,
          afterSequenceNumber: queryArg.afterSequenceNumber,
        },
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'DELETE',
        body: queryArg.deleteMeRequest,
      }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.updateMeRequest,
      }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.changePasswordRequest,
      }),
    }),
    createPhotoUpload: build.mutation<CreatePhotoUploadApiResponse, CreatePhotoUploadApiArg>({
      query: (queryArg) => ({
        url: `/photos`,
        method: 'POST',
        body: queryArg.createPhotoUploadRequest,
      }),
    }),
    getPhotoUploadOffset: build.mutation<
      GetPhotoUploadOffsetApiResponse,
      GetPhotoUploadOffsetApiArg
    >({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.uploadId))}`,
        method: 'HEAD',
      }),
    }),
    appendPhotoChunk: build.mutation<AppendPhotoChunkApiResponse, AppendPhotoChunkApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.uploadId))}`,
        method: 'PATCH',
        body: queryArg.binaryData,
        headers: {
          'Upload-Offset': queryArg['Upload-Offset'],
        },
      }),
    }),
    getPublicLiveRider: build.query<GetPublicLiveRiderApiResponse, GetPublicLiveRiderApiArg>({
      query: (queryArg) => ({
        url: `/public/live/${encodeURIComponent(String(queryArg.userId))}`,
        params: {
          followKey: queryArg.followKey,
          sessionId: queryArg.sessionId,
          afterSequenceNumber: queryArg.afterSequenceNumber,
        },
      }),
    }),
    getWebConfig: build.query<GetWebConfigApiResponse, GetWebConfigApiArg>({
      query: () => ({ url: `/public/web-config` }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.createReportRequest,
      }),
    }),
    listScores: build.query<ListScoresApiResponse, ListScoresApiArg>({
      query: (queryArg) => ({
        url: `/scores`,
        params: {
          discipline: queryArg.discipline,
          sport: queryArg.sport,
          period: queryArg.period,
          scope: queryArg.scope,
        },
      }),
    }),
    listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
      query: (queryArg) => ({
        url: `/sessions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: (queryArg) => ({
        url: `/sessions`,
        method: 'POST',
        body: queryArg.createSessionRequest,
      }),
    }),
    getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    updateSession: build.mutation<UpdateSessionApiResponse, UpdateSessionApiArg>({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateSessionRequest,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
      }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: (queryArg) => ({
        url: `/sessions/${encodeURIComponent(String(queryArg.id))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        method: 'DELETE',
      }),
    }),
    searchUsers: build.query<SearchUsersApiResponse, SearchUsersApiArg>({
      query: (queryArg) => ({
        url: `/users`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    getUserProfile: build.query<GetUserProfileApiResponse, GetUserProfileApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type LogInApiResponse = /** status 200 The account and a new token */ AuthResponse;
export type LogInApiArg = {
  logInRequest: LogInRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  requestPasswordResetRequest: RequestPasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse =
  /** status 200 The account and a new token */ AuthResponse;
export type ConfirmPasswordResetApiArg = {
  confirmPasswordResetRequest: ConfirmPasswordResetRequest;
};
export type RefreshTokenApiResponse =
  /** status 200 The account and the renewed token */ AuthResponse;
export type RefreshTokenApiArg = void;
export type SignUpApiResponse = /** status 201 The account and its first token */ AuthResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type ListBlocksApiResponse = /** status 200 The users, ordered by name */ UserSummary[];
export type ListBlocksApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type RemoveFollowerApiResponse = unknown;
export type RemoveFollowerApiArg = {
  userId: string;
};
export type ListFollowsApiResponse = /** status 200 Both lists */ FollowList;
export type ListFollowsApiArg = void;
export type FollowUserApiResponse = unknown;
export type FollowUserApiArg = {
  userId: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  userId: string;
};
export type GetHealthApiResponse = /** status 200 The database is reachable */ Health;
export type GetHealthApiArg = void;
export type ListLiveRidersApiResponse = /** status 200 The matching riders */ LiveRiderList;
export type ListLiveRidersApiArg = {
  /** `west,south,east,north` in degrees. With `west` above `east` it crosses 180°. */
  bbox?: string;
  /** `lat,lon` in degrees. Required for `sort=proximity`. */
  origin?: string;
  /** Without it, the caller and the riders whom they follow come first. */
  sort?: LiveSort;
  scope?: LiveScope;
  /** Applied after sorting. */
  limit?: number;
};
export type PublishLivePositionApiResponse = unknown;
export type PublishLivePositionApiArg = {
  publishLivePositionRequest: PublishLivePositionRequest;
};
export type EndLiveSessionApiResponse = unknown;
export type EndLiveSessionApiArg = {
  /** Defaults to the current session. */
  sessionId?: string;
  /** The last number that the phone sent. Without it, the session cannot go live again. */
  sequenceNumber?: number;
};
export type SetRiderStatusApiResponse = unknown;
export type SetRiderStatusApiArg = {
  setRiderStatusRequest: SetRiderStatusRequest;
};
export type GetLiveRiderApiResponse = /** status 200 The position and the track */ LiveRiderDetail;
export type GetLiveRiderApiArg = {
  userId: string;
  /** The whole track is returned unless this is the rider's current session. */
  sessionId?: string;
  /** Only later track points are returned. */
  afterSequenceNumber?: number;
};
export type GetMeApiResponse = /** status 200 The caller's account */ User;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = {
  deleteMeRequest: DeleteMeRequest;
};
export type UpdateMeApiResponse = /** status 200 The updated account */ User;
export type UpdateMeApiArg = {
  updateMeRequest: UpdateMeRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type CreatePhotoUploadApiResponse = /** status 201 The upload */ PhotoUpload;
export type CreatePhotoUploadApiArg = {
  createPhotoUploadRequest: CreatePhotoUploadRequest;
};
export type GetPhotoUploadOffsetApiResponse = unknown;
export type GetPhotoUploadOffsetApiArg = {
  uploadId: string;
};
export type AppendPhotoChunkApiResponse = unknown;
export type AppendPhotoChunkApiArg = {
  uploadId: string;
  'Upload-Offset': number;
  binaryData: BinaryData;
};
export type GetPublicLiveRiderApiResponse = /** status 200 The rider's state */ PublicLiveRider;
export type GetPublicLiveRiderApiArg = {
  userId: string;
  /** The fragment of the follow link. */
  followKey?: string;
  /** The whole track is returned unless this is the rider's current session. */
  sessionId?: string;
  /** Only later track points are returned. */
  afterSequenceNumber?: number;
};
export type GetWebConfigApiResponse = /** status 200 The configuration */ WebConfig;
export type GetWebConfigApiArg = void;
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest;
};
export type ListScoresApiResponse = /** status 200 The ranking */ ScoreList;
export type ListScoresApiArg = {
  discipline: Discipline;
  /** All sports when absent. */
  sport?: Sport;
  /** All time when absent. */
  period?: ScorePeriod;
  /** All users when absent. */
  scope?: ScoreScope;
};
export type ListSessionsApiResponse = /** status 200 One page of sessions */ SessionList;
export type ListSessionsApiArg = {
  /** `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateSessionApiResponse =
  | /** status 200 The session was stored before and is unchanged */ Session
  | /** status 201 The stored session */ Session;
export type CreateSessionApiArg = {
  createSessionRequest: CreateSessionRequest;
};
export type GetSessionApiResponse = /** status 200 The session */ SessionDetail;
export type GetSessionApiArg = {
  id: string;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = {
  id: string;
};
export type UpdateSessionApiResponse = /** status 200 The updated session */ Session;
export type UpdateSessionApiArg = {
  id: string;
  updateSessionRequest: UpdateSessionRequest;
};
export type GetPhotoApiResponse = /** status 200 The file as it was uploaded */ BinaryData;
export type GetPhotoApiArg = {
  id: string;
  photoId: string;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  id: string;
  photoId: string;
};
export type SearchUsersApiResponse = /** status 200 The matching users */ UserSummary[];
export type SearchUsersApiArg = {
  /** Any part of a display name. Letter case and accents are ignored. */
  query: string;
};
export type GetUserProfileApiResponse = /** status 200 The profile */ UserProfile;
export type GetUserProfileApiArg = {
  userId: string;
};
export type LiveVisibility = 'everyone' | 'friends';
export type Theme = 'system' | 'dark' | 'daylight';
export type Units = 'metric' | 'imperial';
export type User = {
  batteryWarnPct: number;
  createdAt: string;
  displayName: string;
  email: string;
  /** The follow link with its key. Null unless `publicFollow` is on. */
  followUrl: string | null;
  id: string;
  keepScreenOn: boolean;
  liveVisibility: LiveVisibility;
  publicFollow: boolean;
  speedInKnots: boolean;
  theme: Theme;
  units: Units;
};
export type AuthResponse = {
  /** Bearer token, valid for one year. */
  token: string;
  user: User;
};
export type ErrorCode =
  | 'malformed_request'
  | 'invalid_token'
  | 'invalid_credentials'
  | 'wrong_password'
  | 'account_suspended'
  | 'not_found'
  | 'method_not_allowed'
  | 'request_timeout'
  | 'duplicate_email'
  | 'live_session_replaced'
  | 'not_live'
  | 'stale_offset'
  | 'session_deleted'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'validation_failed'
  | 'limit_exceeded'
  | 'session_too_short'
  | 'invalid_photo'
  | 'invalid_reset_code'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';
export type ErrorBody = {
  code: ErrorCode;
  /** The request field or parameter that was refused. */
  field?: string;
  /** Technical description, not meant for users. */
  message: string;
};
export type LogInRequest = {
  email: string;
  password: string;
};
export type RequestPasswordResetRequest = {
  email: string;
};
export type ConfirmPasswordResetRequest = {
  /** Spaces are ignored. */
  code: string;
  email: string;
  newPassword: string;
};
export type SignUpRequest = {
  displayName: string;
  email: string;
  password: string;
};
export type UserSummary = {
  displayName: string;
  id: string;
  /** This user follows the caller. */
  isFollower: boolean;
  /** The caller follows this user. */
  isFollowing: boolean;
};
export type FollowList = {
  followers: UserSummary[];
  following: UserSummary[];
};
export type Health = {
  /** Version of the server. */
  version: string;
};
export type RiderStatus = 'ok' | 'needs_pickup' | 'needs_help';
export type Sport =
  | 'kite'
  | 'wind'
  | 'paragliding'
  | 'hang_gliding'
  | 'ski'
  | 'snowboard'
  | 'bike'
  | 'run'
  | 'hike'
  | 'other';
export type LivePosition = {
  accuracyM: number | null;
  altM: number | null;
  ascentM: number;
  avgSpeedMs: number;
  /** Null except for the rider, their friends and the follow link. */
  batteryPct: number | null;
  climbMs: number | null;
  descentM: number;
  displayName: string;
  distanceM: number;
  /** Live ended while the rider needed a pickup or help. Only friends and the follow link get
    such a position. */
  isEnded: boolean;
  lat: number;
  lon: number;
  maxAltM: number | null;
  maxClimbMs: number;
  maxSpeedMs: number;
  riderStatus: RiderStatus | null;
  sequenceNumber: number;
  sessionId: string;
  speedMs: number | null;
  sport: Sport;
  /** By the phone's clock. */
  startedAt: string;
  /** Time of the fix by the server's clock. Its age is `serverTime` minus this. */
  updatedAt: string;
  userId: string;
};
export type LiveRiderList = {
  riders: LivePosition[];
  serverTime: string;
  /** Number of matching riders before `limit` is applied. */
  totalCount: number;
};
export type LiveSort =
  'proximity' | 'altitude' | 'climb' | 'speed' | 'max_speed' | 'session_distance';
export type LiveScope = 'all' | 'following';
export type PublishLivePositionRequest = {
  accuracyM?: number | null;
  altM?: number | null;
  ascentM: number;
  avgSpeedMs: number;
  batteryPct?: number | null;
  climbMs?: number | null;
  descentM: number;
  distanceM: number;
  /** The phone's time minus the fix's timestamp. */
  fixAgeS: number;
  lat: number;
  lon: number;
  maxAltM?: number | null;
  maxClimbMs: number;
  maxSpeedMs: number;
  /** Index of the point in its session. */
  sequenceNumber: number;
  sessionId: string;
  speedMs?: number | null;
  sport: Sport;
  startedAt: string;
};
export type SetRiderStatusRequest = {
  riderStatus: RiderStatus;
  sessionId: string;
};
export type LiveTrackPoint = {
  altM: number | null;
  lat: number;
  lon: number;
  sequenceNumber: number;
  /** Metres per second. */
  speedMs: number | null;
  /** Time of the fix by the server's clock. */
  t: string;
};
export type LiveRiderDetail = {
  position: LivePosition;
  serverTime: string;
  track: LiveTrackPoint[];
};
export type DeleteMeRequest = {
  password: string;
};
export type UpdateMeRequest = {
  batteryWarnPct?: number;
  displayName?: string;
  keepScreenOn?: boolean;
  liveVisibility?: LiveVisibility;
  /** Only a change from false to true creates a new follow link. */
  publicFollow?: boolean;
  speedInKnots?: boolean;
  theme?: Theme;
  units?: Units;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type PhotoUpload = {
  uploadId: string;
};
export type CreatePhotoUploadRequest = {
  byteCount: number;
  id: string;
  /** Null, together with `lon`, when the photo has no position. */
  lat?: number | null;
  lon?: number | null;
  sessionId: string;
  takenAt: string;
};
export type BinaryData = Blob;
export type LiveState = 'not_live' | 'live' | 'no_signal' | 'finished';
export type PublicLiveRider = {
  displayName: string;
  /** Null unless `liveState` is `finished`. */
  finishedAt: string | null;
  liveState: LiveState;
  position: LivePosition | null;
  serverTime: string;
  track: LiveTrackPoint[];
};
export type WebConfig = {
  /** Without a key, the page draws the track on a plain canvas. */
  googleMapsApiKey: string | null;
};
export type CreateReportRequest = {
  reason: string;
  /** The session of the reported high score. Absent when the user is reported. */
  sessionId?: string | null;
  userId: string;
};
export type Discipline = 'max_speed' | 'max_altitude' | 'max_climb' | 'distance' | 'ascent';
export type HighScoreEntry = {
  /** The earlier of the session's start and its upload. */
  achievedAt: string;
  discipline: Discipline;
  displayName: string;
  /** Starts at 1. Null only in `ownBest`, past 10,000. */
  rank: number | null;
  sessionId: string;
  sport: Sport;
  userId: string;
  /** In m/s or m, by discipline. */
  value: number;
};
export type ScoreList = {
  entries: HighScoreEntry[];
  ownBest: HighScoreEntry | null;
};
export type ScorePeriod = 'day' | 'month' | 'year';
export type ScoreScope = 'following';
export type Statistics = {
  ascentM: number;
  avgSpeedMs: number;
  descentM: number;
  distanceM: number;
  /** Null when the track has no three consecutive plausible altitudes. */
  maxAltM: number | null;
  maxClimbMs: number;
  maxSpeedMs: number;
  movingTimeS: number;
  pointCount: number;
};
export type SessionSummary = Statistics & {
  durationS: number;
  endedAt: string;
  id: string;
  sport: Sport;
  startedAt: string;
  title: string;
};
export type Session = SessionSummary & {
  /** The session was published live. */
  live: boolean;
  /** The number of completely uploaded photos. */
  photoCount: number;
  /** At most 100 points in Google's encoded polyline format, with precision 5. */
  thumbnailPolyline: string;
};
export type SessionList = {
  /** Null on the last page. */
  nextCursor: string | null;
  sessions: Session[];
};
export type TrackPoint = {
  accuracyM: number | null;
  /** Metres above mean sea level. */
  altM: number | null;
  lat: number;
  lon: number;
  /** Device speed in m/s. */
  speedMs: number | null;
  t: string;
};
export type CreateSessionRequest = {
  endedAt: string;
  id: string;
  live: boolean;
  /** In timestamp order, from `startedAt` to `endedAt`. */
  points: TrackPoint[];
  sport: Sport;
  startedAt: string;
  title: string;
};
export type Photo = {
  byteCount: number;
  id: string;
  lat: number | null;
  lon: number | null;
  sessionId: string;
  takenAt: string;
};
export type SessionDetail = Session & {
  /** The completely uploaded photos, oldest first. */
  photos: Photo[];
  points: TrackPoint[];
};
export type UpdateSessionRequest = {
  sport?: Sport;
  title?: string;
};
export type PersonalBest = {
  achievedAt: string;
  discipline: Discipline;
  sessionId: string;
  sport: Sport;
  /** In m/s or m, by discipline. */
  value: number;
};
export type UserProfile = UserSummary & {
  /** Null unless the caller is this user or follows them. */
  personalBests: PersonalBest[] | null;
  /** The 10 newest sessions. Null unless the caller is this user or follows them. */
  recentSessions: SessionSummary[] | null;
};
export const {
  useLogInMutation,
  useLogOutMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useRefreshTokenMutation,
  useSignUpMutation,
  useListBlocksQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useRemoveFollowerMutation,
  useListFollowsQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useGetHealthQuery,
  useListLiveRidersQuery,
  usePublishLivePositionMutation,
  useEndLiveSessionMutation,
  useSetRiderStatusMutation,
  useGetLiveRiderQuery,
  useGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useChangePasswordMutation,
  useCreatePhotoUploadMutation,
  useGetPhotoUploadOffsetMutation,
  useAppendPhotoChunkMutation,
  useGetPublicLiveRiderQuery,
  useGetWebConfigQuery,
  useCreateReportMutation,
  useListScoresQuery,
  useListSessionsQuery,
  useCreateSessionMutation,
  useGetSessionQuery,
  useDeleteSessionMutation,
  useUpdateSessionMutation,
  useGetPhotoQuery,
  useDeletePhotoMutation,
  useSearchUsersQuery,
  useGetUserProfileQuery,
} = injectedRtkApi;
