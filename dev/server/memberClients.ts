import { randomUUID } from 'node:crypto';
import { authRoutes, type TokenPair } from '@gareichi/core/api/authRoutes';
import { mediaRoutes, type Photo } from '@gareichi/core/api/mediaRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { type ApiClient, createApiClient } from '@gareichi/core/client/apiClient';
import type { TokenStore } from '@gareichi/core/client/tokenManager';
import type { Language } from '@gareichi/core/i18n/language';
import axios from 'axios';

/** A signed-in API client, as the seed, tests and benchmarks use it. */
export interface Member extends ApiClient {
  id: string;
  email: string;
  password: string;
  tokens: TokenPair;
}

export function createMemoryTokenStore(initialTokens: TokenPair | null = null): TokenStore {
  let storedTokens = initialTokens;
  function setTokens(tokens: TokenPair | null): Promise<void> {
    storedTokens = tokens;
    return Promise.resolve();
  }
  return {
    readTokens: () => Promise.resolve(storedTokens),
    writeTokens: setTokens,
    clearTokens: () => setTokens(null),
  };
}

/** Without `tokens`, the client is a guest. */
export function createClient(
  server: { url: string },
  tokens?: TokenPair,
  language: Language = 'en',
): ApiClient {
  return createApiClient({
    http: axios.create({ baseURL: server.url, proxy: false }),
    tokenStore: createMemoryTokenStore(tokens),
    getLanguage: () => language,
  });
}

export async function signUpMember(
  server: { url: string },
  account: { email?: string; password?: string; nickname?: string; language?: Language } = {},
): Promise<Member> {
  const {
    email = `${randomUUID()}@example.com`,
    password = randomUUID(),
    nickname,
    language,
  } = account;
  const { user, accessToken, refreshToken } = await createClient(server, undefined, language).call(
    authRoutes.signUp,
    { body: { email, password } },
  );
  const tokens = { accessToken, refreshToken };
  const member = {
    ...createClient(server, tokens, language),
    id: user.id,
    email,
    password,
    tokens,
  };
  if (nickname) {
    await member.call(profileRoutes.updateMe, { body: { nickname } });
  }
  return member;
}

export function createFileForm(bytes: Uint8Array, fileName = 'photo.jpg'): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), fileName);
  return form;
}

export function uploadPhoto(member: ApiClient, bytes: Uint8Array): Promise<Photo> {
  return member.call(mediaRoutes.uploadPhoto, { form: createFileForm(bytes) });
}
