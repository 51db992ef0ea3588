import type { LivePosition, LiveTrackPoint, Photo, Session, User } from '@/api/generated';
import type { TrackPoint } from '@/utils/trackPoint';

export interface UserRow {
  user: User;
  password: string;
  /** What the real server would have sent by mail. */
  resetCode: string | null;
}

export interface LiveSessionRow {
  userId: string;
  sessionId: string;
  /** The token that started or resumed publishing. Its logout ends the session. */
  token: string | null;
  endedSequenceNumber: number;
  isReplaced: boolean;
}

export interface LivePositionRow {
  position: LivePosition;
  track: LiveTrackPoint[];
}

export interface SessionRow {
  userId: string;
  session: Omit<Session, 'photoCount'>;
  points: TrackPoint[];
  achievedAt: string;
}

export interface PhotoRow {
  userId: string;
  uploadId: string;
  photo: Photo;
  /** The bytes received so far. */
  bytes: Buffer;
}

/** Ordered pairs of IDs, such as follower and followee. */
class Relation {
  private readonly pairs = new Set<string>();

  has(fromId: string, toId: string): boolean {
    return this.pairs.has(`${fromId} ${toId}`);
  }

  add(fromId: string, toId: string): void {
    this.pairs.add(`${fromId} ${toId}`);
  }

  delete(fromId: string, toId: string): void {
    this.pairs.delete(`${fromId} ${toId}`);
  }
}

export class Tables {
  readonly users = new Map<string, UserRow>();
  /** From token to user ID. */
  readonly tokens = new Map<string, string>();
  readonly follows = new Relation();
  readonly blocks = new Relation();
  /** In order of arrival. */
  readonly liveSessions: LiveSessionRow[] = [];
  /** By user ID. */
  readonly livePositions = new Map<string, LivePositionRow>();
  sessions: SessionRow[] = [];
  /** Pairs of user ID and session ID. */
  readonly deletedSessions = new Relation();
  photos: PhotoRow[] = [];

  isHidden(viewerId: string, userId: string): boolean {
    return this.blocks.has(viewerId, userId) || this.blocks.has(userId, viewerId);
  }

  isSelfOrFollowed(viewerId: string, userId: string): boolean {
    return viewerId === userId || this.follows.has(viewerId, userId);
  }

  isSelfOrFriend(viewerId: string, userId: string): boolean {
    return this.isSelfOrFollowed(viewerId, userId) && this.isSelfOrFollowed(userId, viewerId);
  }
}
