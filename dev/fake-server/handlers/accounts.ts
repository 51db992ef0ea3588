import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import type {
  AuthResponse,
  ChangePasswordRequest,
  LogInRequest,
  SignUpRequest,
  UpdateMeRequest,
  User,
} from '@/api/generated';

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
import type { Tables, UserRow } from '../tables';
import { endLiveSessionsOfToken } from './livePublishing';

const normalizeEmail = (email: string): string => email.trim().toLowerCase();

function findUserByEmail(tables: Tables, email: string): UserRow | undefined {
  return [...tables.users.values()].find(({ user }) => user.email === normalizeEmail(email));
}

function validatePassword(field: string, password: string): string {
  const { length } = [...password];
  validateField(field, length >= 8 && length <= 128);
  return password;
}

function confirmPassword(
  { tables, userId }: OperationRequest,
  field: string,
  password: string,
): UserRow {
  const row = requireRow(tables.users.get(userId));
  if (row.password !== password) throw new Refusal(403, 'wrong_password', field);
  return row;
}

function issueToken(tables: Tables, user: User): AuthResponse {
  const token = randomUUID();
  tables.tokens.set(token, user.id);
  return { token, user: { ...user } };
}

export function revokeTokens(tables: Tables, userId: string, keptToken?: string): void {
  for (const [token, ownerId] of tables.tokens) {
    if (ownerId === userId && token !== keptToken) tables.tokens.delete(token);
  }
}

export const accountHandlers = {
  signUp({ tables, timeMs, body }: OperationRequest<SignUpRequest>) {
    const email = normalizeEmail(body.email);
    validateField('email', /^[^\s@]+@[^\s@]+$/.test(email));
    const password = validatePassword('password', body.password);
    const displayName = validateText('displayName', body.displayName, 3, 24);
    if (findUserByEmail(tables, email)) throw new Refusal(409, 'duplicate_email', 'email');

    const user: User = {
      id: randomUUID(),
      email,
      displayName,
      units: 'metric',
      batteryWarnPct: 20,
      publicFollow: false,
      liveVisibility: 'everyone',
      followUrl: null,
      speedInKnots: false,
      theme: 'system',
      keepScreenOn: false,
      createdAt: formatTime(timeMs),
    };
    tables.users.set(user.id, { user, password, resetCode: null });
    return { status: 201, body: issueToken(tables, user) };
  },

  logIn({ tables, body }: OperationRequest<LogInRequest>): Reply<AuthResponse> {
    const row = findUserByEmail(tables, body.email);
    if (row?.password !== body.password) throw new Refusal(401, 'invalid_credentials');
    return { body: issueToken(tables, row.user) };
  },

  logOut({ tables, token }: OperationRequest) {
    endLiveSessionsOfToken(tables, token);
    tables.tokens.delete(token);
  },

  // On the real server, too, the previous token stays valid.
  refreshToken: ({ tables, userId, token }: OperationRequest): Reply<AuthResponse> => ({
    body: { token, user: requireRow(tables.users.get(userId)).user },
  }),

  requestPasswordReset({ tables, body }: OperationRequest<{ email: string }>) {
    const row = findUserByEmail(tables, body.email);
    if (row) row.resetCode = String(randomInt(10_000_000, 100_000_000));
  },

  confirmPasswordReset({
    tables,
    body,
  }: OperationRequest<{ email: string; code: string; newPassword: string }>): Reply<AuthResponse> {
    const password = validatePassword('newPassword', body.newPassword);
    const row = findUserByEmail(tables, body.email);
    if (row?.resetCode !== body.code.replace(/\s/g, ''))
      throw new Refusal(422, 'invalid_reset_code', 'code');
    Object.assign(row, { password, resetCode: null });
    revokeTokens(tables, row.user.id);
    return { body: issueToken(tables, row.user) };
  },

  changePassword(request: OperationRequest<ChangePasswordRequest>) {
    const password = validatePassword('newPassword', request.body.newPassword);
    confirmPassword(request, 'currentPassword', request.body.currentPassword).password = password;
    revokeTokens(request.tables, request.userId, request.token);
  },

  getMe: ({ tables, userId }: OperationRequest): Reply<User> => ({
    body: requireRow(tables.users.get(userId)).user,
  }),

  updateMe({ tables, userId, body }: OperationRequest<UpdateMeRequest>) {
    const row = requireRow(tables.users.get(userId));
    const user = { ...row.user, ...body };
    user.displayName = validateText('displayName', user.displayName, 3, 24);
    validateField('batteryWarnPct', user.batteryWarnPct >= 10 && user.batteryWarnPct <= 30);
    const newFollowUrl = `https://gustline.test/follow/${userId}#${randomBytes(16).toString('hex')}`;
    user.followUrl = user.publicFollow ? (user.followUrl ?? newFollowUrl) : null;
    row.user = user;
    return { body: user };
  },

  deleteMe(request: OperationRequest<{ password: string }>) {
    const { tables, userId } = request;
    confirmPassword(request, 'password', request.body.password);
    revokeTokens(tables, userId);
    tables.users.delete(userId);
    tables.livePositions.delete(userId);
    tables.sessions = tables.sessions.filter((row) => row.userId !== userId);
    tables.photos = tables.photos.filter((row) => row.userId !== userId);
  },
} satisfies Handlers;
