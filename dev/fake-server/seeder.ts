import { randomUUID } from 'node:crypto';

import type {
  AuthResponse,
  Photo,
  PublishLivePositionRequest,
  RiderStatus,
  Session,
  Sport,
  UpdateMeRequest,
} from '@/api/generated';
import type { Clock } from '@/device/deviceServices';
import type { TrackPoint } from '@/utils/trackPoint';

import { accountHandlers, revokeTokens } from './handlers/accounts';
import { livePublishingHandlers } from './handlers/livePublishing';
import { sessionHandlers } from './handlers/sessions';
import { formatTime, type OperationRequest } from './operation';
import { createLivePositionBody, createSessionBody, SEEDED_PASSWORD } from './requestBodies';
import type { Tables } from './tables';

/** Fills the tables through the handlers, without HTTP, faults or entries in the request log. */
export class Seeder {
  constructor(
    private readonly tables: Tables,
    private readonly clock: Clock,
  ) {}

  /** The password is `SEEDED_PASSWORD`. */
  addUser({
    email = `${randomUUID()}@example.com`,
    displayName = 'Test Rider',
    ...settings
  }: UpdateMeRequest & { email?: string } = {}): AuthResponse {
    const details = { email, displayName, password: SEEDED_PASSWORD };
    const { token, user } = accountHandlers.signUp(this.createRequest('', details)).body;
    return { token, user: accountHandlers.updateMe(this.createRequest(user.id, settings)).body };
  }

  revokeTokens(userId: string): void {
    revokeTokens(this.tables, userId);
  }

  addFollow(followerId: string, followeeId: string): void {
    this.tables.follows.add(followerId, followeeId);
  }

  addFriendship(userId: string, otherId: string): void {
    this.addFollow(userId, otherId);
    this.addFollow(otherId, userId);
  }

  /** Each call for a user continues their live session. `fixAgeS` makes the position old. */
  addLivePosition(
    userId: string,
    {
      riderStatus,
      ...values
    }: Partial<PublishLivePositionRequest> & { riderStatus?: RiderStatus } = {},
  ): void {
    const previous = this.tables.livePositions.get(userId)?.position;
    const body = createLivePositionBody({
      sessionId: previous?.sessionId ?? randomUUID(),
      sequenceNumber: (previous?.sequenceNumber ?? -1) + 1,
      startedAt: previous?.startedAt ?? formatTime(this.clock.getTimeMs() - 3_600_000),
      ...values,
    });
    livePublishingHandlers.publishLivePosition(this.createRequest(userId, body));
    if (riderStatus) {
      livePublishingHandlers.setRiderStatus(
        this.createRequest(userId, { sessionId: body.sessionId, riderStatus }),
      );
    }
  }

  endLiveSession(userId: string): void {
    livePublishingHandlers.endLiveSession(this.createRequest(userId, undefined));
  }

  /** Without `points`, two minutes in a straight line at `speedMs`, an hour ago by default. */
  addSession(
    userId: string,
    options: {
      sport?: Sport;
      title?: string;
      points?: TrackPoint[];
      speedMs?: number;
      startedAtMs?: number;
    } = {},
  ): Session {
    const body = createSessionBody({ startedAtMs: this.clock.getTimeMs() - 3_600_000, ...options });
    return sessionHandlers.createSession(this.createRequest(userId, body)).body;
  }

  addPhoto(
    userId: string,
    sessionId: string,
    bytes: Uint8Array,
    values: Partial<Photo> = {},
  ): Photo {
    const takenAt = formatTime(this.clock.getTimeMs());
    const photo = {
      id: randomUUID(),
      sessionId,
      lat: null,
      lon: null,
      takenAt,
      byteCount: bytes.length,
      ...values,
    };
    this.tables.photos.push({ userId, uploadId: randomUUID(), photo, bytes: Buffer.from(bytes) });
    return photo;
  }

  private createRequest<Body>(userId: string, body: Body): OperationRequest<Body> {
    const timeMs = this.clock.getTimeMs();
    return { tables: this.tables, timeMs, userId, token: '', parameters: {}, headers: {}, body };
  }
}
