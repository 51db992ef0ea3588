import type {
  LivePosition,
  PublishLivePositionRequest,
  SetRiderStatusRequest,
} from '@/api/generated';

import {
  formatTime,
  Refusal,
  requireRow,
  validateField,
  type Handlers,
  type OperationRequest,
} from '../operation';
import type { LiveSessionRow, Tables } from '../tables';

const MAX_FIX_AGE_S = 86_400;
const UNKNOWN_VALUES = {
  altM: null,
  accuracyM: null,
  speedMs: null,
  climbMs: null,
  maxAltM: null,
  batteryPct: null,
};

function ensureLiveSession(tables: Tables, userId: string, sessionId: string): LiveSessionRow {
  const stored = tables.liveSessions.find(
    (row) => row.userId === userId && row.sessionId === sessionId,
  );
  if (stored) return stored;
  const created = { userId, sessionId, token: null, endedSequenceNumber: -1, isReplaced: false };
  tables.liveSessions.push(created);
  return created;
}

function findPosition(tables: Tables, userId: string, sessionId: string) {
  const row = tables.livePositions.get(userId);
  return row?.position.sessionId === sessionId ? row : undefined;
}

function deletePositionIfEndedAndOk(tables: Tables, userId: string): void {
  const row = tables.livePositions.get(userId);
  if (row?.position.isEnded && row.position.riderStatus === 'ok')
    tables.livePositions.delete(userId);
}

function endSession(tables: Tables, session: LiveSessionRow, sequenceNumber: number): void {
  const row = findPosition(tables, session.userId, session.sessionId);
  if (row && row.position.sequenceNumber > sequenceNumber) return;
  if (row) row.position.isEnded = true;
  session.endedSequenceNumber = Math.max(session.endedSequenceNumber, sequenceNumber);
  deletePositionIfEndedAndOk(tables, session.userId);
}

export function endLiveSessionsOfToken(tables: Tables, token: string): void {
  for (const session of tables.liveSessions) {
    if (session.token === token) endSession(tables, session, Infinity);
  }
}

export const livePublishingHandlers = {
  publishLivePosition({
    tables,
    timeMs,
    userId,
    token,
    body,
  }: OperationRequest<PublishLivePositionRequest>) {
    const { fixAgeS, ...values } = body;
    validateField('fixAgeS', fixAgeS >= 0 && fixAgeS <= MAX_FIX_AGE_S);
    const session = ensureLiveSession(tables, userId, body.sessionId);
    if (body.sequenceNumber <= session.endedSequenceNumber) return;
    if (session.isReplaced) throw new Refusal(409, 'live_session_replaced');

    for (const earlier of tables.liveSessions.slice(0, tables.liveSessions.indexOf(session))) {
      if (earlier.userId === userId) earlier.isReplaced = true;
    }

    const previous = findPosition(tables, userId, body.sessionId);
    if (!previous || previous.position.isEnded) session.token = token;
    if (previous && body.sequenceNumber <= previous.position.sequenceNumber) return;
    const position: LivePosition = {
      ...UNKNOWN_VALUES,
      ...values,
      userId,
      displayName: requireRow(tables.users.get(userId)).user.displayName,
      updatedAt: formatTime(timeMs - fixAgeS * 1000),
      riderStatus: previous?.position.riderStatus ?? 'ok',
      isEnded: false,
    };
    const { sequenceNumber, updatedAt: t, lat, lon, altM, speedMs } = position;
    const track = [...(previous?.track ?? []), { sequenceNumber, t, lat, lon, altM, speedMs }];
    tables.livePositions.set(userId, { position, track });
  },

  endLiveSession({ tables, userId, parameters: { sessionId, sequenceNumber } }: OperationRequest) {
    const sessions = sessionId
      ? [ensureLiveSession(tables, userId, sessionId)]
      : tables.liveSessions.filter((session) => session.userId === userId);
    for (const session of sessions) endSession(tables, session, Number(sequenceNumber ?? Infinity));
  },

  setRiderStatus({ tables, userId, body }: OperationRequest<SetRiderStatusRequest>) {
    const row = findPosition(tables, userId, body.sessionId);
    if (!row) throw new Refusal(409, 'not_live');
    row.position.riderStatus = body.riderStatus;
    deletePositionIfEndedAndOk(tables, userId);
  },
} satisfies Handlers;
