import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { create, type AxiosRequestConfig } from 'axios';

import type { Media, Post, PostInput, ProfileUpdate, Role, Session } from '@/dtos';
import { createApi } from '@/services/create-api';

import { API_URL } from './environment';
import { PHOTO_PATH } from './media-files';

/** An account on the flows' server, with a typed client that calls the API as that account. */
export interface Member {
  id: string;
  handle: string;
  displayName: string;
  email: string;
  password: string;
  token: string;
  api: ReturnType<typeof createApi>;
}

type Credentials = Pick<Member, 'email' | 'password'>;

const INTEREST_COUNT = 3;

const httpClient = create({ baseURL: API_URL, proxy: false, validateStatus: null });

async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  const { status, data } = await httpClient.request<Result>(config);
  if (status >= 400)
    throw new Error(`request to ${config.url} failed with status ${status}: ${JSON.stringify(data)}`);
  return data;
}

function createPublicApi(baseURL = API_URL) {
  return createApi((config) => sendRequest({ ...config, baseURL }));
}

/** Creates a typed client that calls the API with `token`. */
export function createApiClient(token: string, baseURL = API_URL) {
  return createApi((config) =>
    sendRequest({ ...config, baseURL, headers: { ...config.headers, Authorization: `Bearer ${token}` } }),
  );
}

function buildMember({ token, user }: Session, credentials: Credentials, baseURL = API_URL): Member {
  return {
    ...credentials,
    id: user.id,
    handle: user.handle ?? '',
    displayName: user.displayName,
    token,
    api: createApiClient(token, baseURL),
  };
}

/** Returns `prefix` with a random suffix, for a handle, hashtag or caption that no other test uses. */
export function createUniqueName(prefix: string): string {
  return `${prefix}_${randomUUID().slice(0, 8)}`;
}

/** Signs up a member who has finished onboarding, unless `onboardingStep` says otherwise. */
export async function createMember(
  { role, ...profile }: ProfileUpdate & { role?: Role } = {},
  baseURL = API_URL,
): Promise<Member> {
  const handle = createUniqueName('user');
  const credentials = { email: `${handle}@example.com`, password: randomUUID() };
  const session = await createPublicApi(baseURL).post('/auth/signup', {
    body: { ...credentials, birthDate: '1990-04-20' },
  });
  const { id, api } = buildMember(session, credentials, baseURL);
  if (role) await sendRequest({ baseURL, method: 'post', url: `/dev/users/${id}/role`, data: { role } });

  const { items } = await api.get('/interests');
  // `selectInterests` takes the first ones, so this member's posts rank low for members who sign up in the UI.
  const interests = items.slice(-INTEREST_COUNT).map((interest) => interest.id);
  const user = await api.patch('/me', {
    body: {
      handle,
      displayName: `Member ${handle.slice(-4)}`,
      interests,
      onboardingStep: 'done',
      ...profile,
    },
  });
  return buildMember({ token: session.token, user }, credentials, baseURL);
}

/** Signs in the demo account of `role`, whose screens are full of demo data. Other tests share it: only read. */
export async function logInDemoMember(role: Role = 'member'): Promise<Member> {
  const logins = await sendRequest<(Credentials & { role: Role })[]>({ url: '/dev/logins' });
  const login = logins.find((candidate) => candidate.role === role);
  if (!login) throw new Error(`no demo login has role "${role}"`);
  const credentials = { email: login.email, password: login.password };
  return buildMember(await createPublicApi().post('/auth/login', { body: credentials }), credentials);
}

/** Makes two members buddies. */
export async function connectBuddies(requester: Member, recipient: Member): Promise<void> {
  await requester.api.put('/users/{id}/buddy', { path: { id: recipient.id } });
  await recipient.api.put('/users/{id}/buddy', { path: { id: requester.id } });
}

/** Signs up two members who are buddies. */
export async function createBuddies(baseURL = API_URL): Promise<[Member, Member]> {
  const members = await Promise.all([createMember({}, baseURL), createMember({}, baseURL)]);
  await connectBuddies(...members);
  return members;
}

/** Signs up a buddy of `member`. */
export async function createBuddy(member: Member, displayName: string): Promise<Member> {
  const buddy = await createMember({ displayName });
  await connectBuddies(member, buddy);
  return buddy;
}

/** Uploads a file as `member`. */
export async function uploadMedia(member: Member, filePath = PHOTO_PATH): Promise<Media> {
  const body = new FormData();
  body.append('file', new Blob([await readFile(filePath)]), path.basename(filePath));
  return member.api.post('/media', { body });
}

/** Publishes a post as `member`, with one photo unless `input` has media. */
export async function createPost(member: Member, input: Partial<PostInput> = {}): Promise<Post> {
  const media = input.media ?? [{ key: (await uploadMedia(member)).key }];
  return member.api.post('/posts', {
    body: { clientId: randomUUID(), caption: createUniqueName('Post'), ...input, media },
  });
}

/** Lists the mail that the server has sent to `address`, newest first. */
export function listMail(address: string): Promise<{ to: string; subject: string; text: string }[]> {
  return sendRequest({ url: '/dev/mail', params: { to: address } });
}
