import type { FollowList, UserProfile, UserSummary } from '@/api/generated';

import {
  requireRow,
  validateField,
  validateText,
  type Handlers,
  type OperationRequest,
  type Reply,
} from '../operation';
import { listPersonalBests } from './scores';
import { listSessionRows } from './sessions';

const RECENT_SESSION_COUNT = 10;

const normalizeName = (name: string): string =>
  name.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();

/** Every user as the caller sees them, by name. */
function listSummaries({ tables, userId }: OperationRequest): UserSummary[] {
  return [...tables.users.values()]
    .map(({ user: { id, displayName } }) => ({
      id,
      displayName,
      isFollowing: tables.follows.has(userId, id),
      isFollower: tables.follows.has(id, userId),
    }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}

function listVisibleSummaries(request: OperationRequest): UserSummary[] {
  return listSummaries(request).filter(({ id }) => !request.tables.isHidden(request.userId, id));
}

function requireVisibleUser(request: OperationRequest, id: string | undefined): UserSummary {
  return requireRow(listVisibleSummaries(request).find((summary) => summary.id === id));
}

function getOtherUserId({
  userId,
  parameters: { userId: otherId = '' },
}: OperationRequest): string {
  validateField('userId', otherId !== userId);
  return otherId;
}

function deleteFollowsBetween(request: OperationRequest): void {
  const otherId = getOtherUserId(request);
  request.tables.follows.delete(request.userId, otherId);
  request.tables.follows.delete(otherId, request.userId);
}

export const userHandlers = {
  listFollows(request: OperationRequest): Reply<FollowList> {
    const summaries = listSummaries(request);
    return {
      body: {
        following: summaries.filter(({ isFollowing }) => isFollowing),
        followers: summaries.filter(({ isFollower }) => isFollower),
      },
    };
  },

  followUser(request: OperationRequest) {
    const { id } = requireVisibleUser(request, getOtherUserId(request));
    request.tables.follows.add(request.userId, id);
  },

  unfollowUser: (request: OperationRequest) =>
    request.tables.follows.delete(request.userId, getOtherUserId(request)),

  removeFollower: deleteFollowsBetween,

  listBlocks: (request: OperationRequest): Reply<UserSummary[]> => ({
    body: listSummaries(request).filter(({ id }) => request.tables.blocks.has(request.userId, id)),
  }),

  blockUser(request: OperationRequest) {
    const { id } = requireRow(request.tables.users.get(getOtherUserId(request))).user;
    request.tables.blocks.add(request.userId, id);
    deleteFollowsBetween(request);
  },

  unblockUser: (request: OperationRequest) =>
    request.tables.blocks.delete(request.userId, getOtherUserId(request)),

  // No route reads a report, so tests find it in the request log.
  createReport({ tables, userId, body }: OperationRequest<{ userId: string; reason: string }>) {
    validateField('userId', body.userId !== userId);
    validateText('reason', body.reason.replace(/\s+/g, ' '), 1, 500);
    requireRow(tables.users.get(body.userId));
  },

  searchUsers(request: OperationRequest): Reply<UserSummary[]> {
    const query = normalizeName(request.parameters.query ?? '');
    return {
      body: listVisibleSummaries(request).filter(
        ({ id, displayName }) =>
          query !== '' && id !== request.userId && normalizeName(displayName).includes(query),
      ),
    };
  },

  getUserProfile(request: OperationRequest): Reply<UserProfile> {
    const { tables, userId, parameters } = request;
    const summary = requireVisibleUser(request, parameters.userId);
    if (!tables.isSelfOrFollowed(userId, summary.id)) {
      return { body: { ...summary, personalBests: null, recentSessions: null } };
    }
    const recentSessions = listSessionRows(tables, summary.id)
      .slice(0, RECENT_SESSION_COUNT)
      .map(
        ({ session: { live: _live, thumbnailPolyline: _polyline, ...sessionSummary } }) =>
          sessionSummary,
      );
    return {
      body: { ...summary, personalBests: listPersonalBests(tables, summary.id), recentSessions },
    };
  },
} satisfies Handlers;
