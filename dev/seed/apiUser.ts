import axios, { type AxiosInstance } from 'axios';

import type { AuthResponse, Session, UpdateMeRequest, User } from '@/api/generated';

import { createSessionBody } from '../fake-server/requestBodies';
import { createSampleSession, type SampleSessionOptions } from '../scenarios/sampleSession';

export const TEST_PASSWORD = 'ride-the-gust';

/** A user who acts through the HTTP API, for the seed and for browser tests. */
export class ApiUser {
  /** Sends the user's token. */
  readonly http: AxiosInstance;

  private constructor(
    apiUrl: string,
    readonly auth: AuthResponse,
  ) {
    const headers = { Authorization: `Bearer ${auth.token}` };
    this.http = axios.create({ baseURL: apiUrl, headers, proxy: false });
  }

  static signUp(apiUrl: string, displayName: string, email: string): Promise<ApiUser> {
    return this.authenticate(apiUrl, '/auth/signup', { email, displayName });
  }

  static logIn(apiUrl: string, email: string): Promise<ApiUser> {
    return this.authenticate(apiUrl, '/auth/login', { email });
  }

  private static async authenticate(apiUrl: string, path: string, fields: object) {
    const body = { ...fields, password: TEST_PASSWORD };
    const { data } = await axios.post<AuthResponse>(apiUrl + path, body, { proxy: false });
    return new ApiUser(apiUrl, data);
  }

  get id(): string {
    return this.auth.user.id;
  }

  async updateSettings(changes: UpdateMeRequest): Promise<User> {
    this.auth.user = (await this.http.patch<User>('/me', changes)).data;
    return this.auth.user;
  }

  async followUser(other: ApiUser): Promise<void> {
    await this.http.put(`/follows/${other.id}`);
  }

  async befriendUser(other: ApiUser): Promise<void> {
    await this.followUser(other);
    await other.followUser(this);
  }

  async uploadSession(options: SampleSessionOptions = {}): Promise<Session> {
    const body = createSessionBody(createSampleSession(options, Date.now()));
    return (await this.http.post<Session>('/sessions', body)).data;
  }
}
