import type {
  CreateSessionRequest,
  Session,
  SessionDetail,
  SessionList,
  UpdateSessionRequest,
} from '@/api/generated';
import { toLocalPoint } from '@/lib/sessions/sessionConversion';
import { createThumbnailPolyline } from '@/lib/sessions/thumbnailPolyline';
import { selectPoints } from '@/lib/statistics/pointFilter';
import { computeStatistics } from '@/lib/statistics/statisticsAccumulator';
import type { TrackPoint } from '@/utils/trackPoint';

import {
  formatTime,
  Refusal,
  requireRow,
  validateField,
  validateText,
  type Handlers,
  type OperationRequest,
  type Reply,
} from '../operation';
import { toApiPoint } from '../requestBodies';
import type { PhotoRow, SessionRow, Tables } from '../tables';

const MIN_DURATION_S = 60;
const MIN_POINT_COUNT = 3;
const MAX_TITLE_LENGTH = 60;
const DEFAULT_PAGE_SIZE = 100;

/** Newest first. */
export function listSessionRows(tables: Tables, userId: string): SessionRow[] {
  return tables.sessions
    .filter((row) => row.userId === userId)
    .sort((a, b) => Date.parse(b.session.startedAt) - Date.parse(a.session.startedAt));
}

export function findSessionRow({ tables, userId }: OperationRequest, id: string | undefined) {
  return tables.sessions.find((row) => row.userId === userId && row.session.id === id);
}

export const isPhotoComplete = ({ bytes, photo }: PhotoRow): boolean =>
  bytes.length === photo.byteCount;

function listPhotos(tables: Tables, { userId, session }: SessionRow) {
  return tables.photos
    .filter(
      (row) => row.userId === userId && row.photo.sessionId === session.id && isPhotoComplete(row),
    )
    .map(({ photo }) => photo);
}

function toSession(tables: Tables, row: SessionRow): Session {
  return { ...row.session, photoCount: listPhotos(tables, row).length };
}

/** Returns the points that the statistics rules keep. */
function validatePoints({ startedAt, endedAt, points }: CreateSessionRequest): TrackPoint[] {
  const fixes = points.map(toLocalPoint);
  let previousTimeMs = Date.parse(startedAt);
  for (const { timestampMs } of fixes) {
    validateField('points', timestampMs >= previousTimeMs && timestampMs <= Date.parse(endedAt));
    previousTimeMs = timestampMs;
  }
  const keptPoints = selectPoints(fixes, null, Date.parse(startedAt));
  if (keptPoints.length < MIN_POINT_COUNT) throw new Refusal(422, 'session_too_short', 'points');
  return keptPoints;
}

export const sessionHandlers = {
  createSession(request: OperationRequest<CreateSessionRequest>) {
    const { tables, timeMs, userId, body } = request;
    const { id, sport, startedAt, endedAt, live } = body;
    const durationS = Math.floor((Date.parse(endedAt) - Date.parse(startedAt)) / 1000);
    if (durationS < MIN_DURATION_S) throw new Refusal(422, 'session_too_short', 'endedAt');
    const points = validatePoints(body);
    const title = validateText('title', body.title, 0, MAX_TITLE_LENGTH);

    if (tables.deletedSessions.has(userId, id)) throw new Refusal(410, 'session_deleted');
    const stored = findSessionRow(request, id);
    if (stored) return { body: toSession(tables, stored) };

    const session = {
      ...computeStatistics(points, sport),
      id,
      sport,
      title,
      startedAt,
      endedAt,
      durationS,
      live,
      thumbnailPolyline: createThumbnailPolyline(points),
    };
    const row = {
      userId,
      session,
      points,
      achievedAt: formatTime(Math.min(Date.parse(startedAt), timeMs)),
    };
    tables.sessions.push(row);
    return { status: 201, body: toSession(tables, row) };
  },

  listSessions({
    tables,
    userId,
    parameters: { cursor, limit },
  }: OperationRequest): Reply<SessionList> {
    const rows = listSessionRows(tables, userId);
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + Number(limit ?? DEFAULT_PAGE_SIZE);
    return {
      body: {
        sessions: rows.slice(startIndex, endIndex).map((row) => toSession(tables, row)),
        nextCursor: endIndex < rows.length ? String(endIndex) : null,
      },
    };
  },

  getSession(request: OperationRequest): Reply<SessionDetail> {
    if (request.tables.deletedSessions.has(request.userId, request.parameters.id ?? '')) {
      throw new Refusal(410, 'session_deleted');
    }
    const row = requireRow(findSessionRow(request, request.parameters.id));
    return {
      body: {
        ...toSession(request.tables, row),
        points: row.points.map(toApiPoint),
        photos: listPhotos(request.tables, row),
      },
    };
  },

  updateSession(request: OperationRequest<UpdateSessionRequest>): Reply<Session> {
    const row = requireRow(findSessionRow(request, request.parameters.id));
    const { title = row.session.title, sport = row.session.sport } = request.body;
    row.session = {
      ...row.session,
      ...computeStatistics(row.points, sport),
      sport,
      title: validateText('title', title, 0, MAX_TITLE_LENGTH),
    };
    return { body: toSession(request.tables, row) };
  },

  deleteSession({ tables, userId, parameters: { id = '' } }: OperationRequest) {
    tables.deletedSessions.add(userId, id);
    tables.sessions = tables.sessions.filter(
      (row) => row.userId !== userId || row.session.id !== id,
    );
    tables.photos = tables.photos.filter(
      (row) => row.userId !== userId || row.photo.sessionId !== id,
    );
  },
} satisfies Handlers;
