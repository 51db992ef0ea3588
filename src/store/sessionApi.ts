import type { Dispatch } from '@reduxjs/toolkit';

import type { Sport } from '@/api/generated';
import { listPersonalBests, type PersonalBest } from '@/lib/analysis/personalBests';
import type { AppServices } from '@/lib/appServices';
import type { LocalPhoto } from '@/lib/photos/localPhoto';
import { listPhotos } from '@/lib/photos/photoRepository';
import type { LocalSession } from '@/lib/sessions/localSession';
import { readSessionPage, type SessionPage } from '@/lib/sessions/sessionMonths';
import { countUnsentSessions } from '@/lib/sessions/sessionRepository';
import { listRecordedPoints } from '@/lib/sessions/trackPointRepository';
import type { TrackPoint } from '@/utils/trackPoint';

import { createLocalQuery, localApi } from './localApi';

const TAGS_BY_SCOPE = {
  photos: ['Photos'],
  sessions: ['Photos', 'Sessions'],
  all: ['Photos', 'Sessions', 'Tracks'],
} as const;

/** Frozen, because the reducer would otherwise visit and freeze each of its points. */
type Track = readonly TrackPoint[];

async function readRecordedTrack(services: AppServices, id: string): Promise<Track> {
  const session = await services.sessionLibrary.getSession(id);
  if (!session) return [];
  const storedPoints = await listRecordedPoints(services.database, id);
  if (storedPoints.length > 0 || !session.needsDownload) return Object.freeze(storedPoints);
  await services.sessionDownloader.downloadDetail(id);
  return Object.freeze(await listRecordedPoints(services.database, id));
}

const sessionApi = localApi.enhanceEndpoints({ addTagTypes: TAGS_BY_SCOPE.all }).injectEndpoints({
  endpoints: (build) => ({
    /** Null if the session is deleted, still recording or another account's. */
    getLocalSession: build.query<LocalSession | null, string>({
      queryFn: createLocalQuery(({ sessionLibrary }, id: string) => sessionLibrary.getSession(id)),
      providesTags: ['Sessions'],
    }),
    /** Every point, whatever the trim. A track from another phone is downloaded and kept. */
    getRecordedTrack: build.query<Track, string>({
      queryFn: createLocalQuery(readRecordedTrack),
      providesTags: ['Tracks'],
    }),
    listPersonalBests: build.query<PersonalBest[], Sport>({
      queryFn: createLocalQuery(({ database, account }, sport: Sport) =>
        listPersonalBests(database, account.getUserId(), sport),
      ),
      providesTags: ['Sessions'],
    }),
    /** The argument is the number of sessions to read. */
    getSessionPage: build.query<SessionPage, number>({
      queryFn: createLocalQuery(({ database, account }, limit: number) =>
        readSessionPage(database, account.getUserId(), limit),
      ),
      providesTags: ['Sessions'],
    }),
    /** The argument is the owner's ID, or null for guest sessions. */
    countUnsentSessions: build.query<number, string | null>({
      queryFn: createLocalQuery(({ database }, ownerId: string | null) =>
        countUnsentSessions(database, ownerId),
      ),
      providesTags: ['Sessions'],
    }),
    listSessionPhotos: build.query<LocalPhoto[], string>({
      queryFn: createLocalQuery(({ database }, id: string) => listPhotos(database, id)),
      providesTags: ['Photos'],
    }),
  }),
});

export const {
  useGetLocalSessionQuery,
  useGetRecordedTrackQuery,
  useListPersonalBestsQuery,
  useGetSessionPageQuery,
  useCountUnsentSessionsQuery,
  useListSessionPhotosQuery,
} = sessionApi;

export function invalidateOnSessionChange(services: AppServices, dispatch: Dispatch): void {
  services.sessionLibrary.lastChange.subscribe(({ scope }) =>
    dispatch(sessionApi.util.invalidateTags([...TAGS_BY_SCOPE[scope]])),
  );
}
