import { randomInt, randomUUID } from 'node:crypto';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import { configRoutes } from '@gareichi/core/api/configRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { z } from 'zod';
import { getById, implementMemoryRoute, removeById } from './memoryRoute';
import type { MemoryState, MemoryUser } from './state';
import { decodeToken, issueTokens } from './tokens';

function addUser(
  state: MemoryState,
  identity: Pick<MemoryUser, 'email' | 'password' | 'phone' | 'language'>,
): MemoryUser {
  const user: MemoryUser = {
    ...identity,
    id: randomUUID(),
    nickname: `rider${state.users.length + 1}`,
    type: 'private',
    traderStatus: 'none',
    avatarUrl: null,
    ratingGood: 0,
    ratingBad: 0,
    isEmailVerified: false,
    hasPassword: identity.password !== null,
    receivesActivityMail: true,
    isStaff: false,
    suspended: false,
    createdAt: state.now,
    addresses: [],
    blockedUsers: new Set(),
    savedSearches: [],
    notifications: [],
    bankAccount: null,
    ledger: [],
    ratings: [],
  };
  state.users.unshift(user);
  return user;
}

function startSession(
  state: MemoryState,
  user: MemoryUser,
  isNewUser = false,
): z.input<typeof authRoutes.logIn.response> {
  const session = { id: randomUUID(), user, generation: 0 };
  state.sessions.unshift(session);
  return { ...issueTokens(state, session), user, isNewUser };
}

function sendCode(state: MemoryState, destination: string): Record<string, never> {
  state.codeByDestination.set(destination, String(randomInt(100_000, 1_000_000)));
  return {};
}

function consumeCode(state: MemoryState, destination: string | null, code: string): void {
  if (destination === null || state.codeByDestination.get(destination) !== code) {
    throw new RequestError('invalid_code');
  }
  state.codeByDestination.delete(destination);
}

function findUserByEmail(state: MemoryState, email: string): MemoryUser | undefined {
  return state.users.find(user => user.email === email);
}

function assertPassword(user: MemoryUser, password: string): void {
  if (user.password !== password) {
    throw new RequestError('wrong_password');
  }
}

function replacePassword(state: MemoryState, user: MemoryUser, password: string): void {
  Object.assign(user, { password, hasPassword: true });
  state.sessions = state.sessions.filter(session => session.user !== user);
}

export const authHandlers = [
  implementMemoryRoute(configRoutes.getConfig, () => ({
    isPhoneSignInAvailable: true,
    termsUrl: '/terms',
    privacyUrl: '/privacy',
  })),

  implementMemoryRoute(authRoutes.signUp, ({ body: { email, password }, language }, state) => {
    const holder = findUserByEmail(state, email);
    if (holder) {
      throw new RequestError(holder.isEmailVerified ? 'email_taken' : 'email_unconfirmed');
    }
    sendCode(state, email);
    return startSession(state, addUser(state, { email, password, phone: null, language }), true);
  }),

  implementMemoryRoute(authRoutes.logIn, ({ body, language }, state) => {
    if ('phone' in body) {
      const { phone, code } = body;
      consumeCode(state, phone, code);
      const user = state.users.find(candidate => candidate.phone === phone);
      const identity = { phone, language, email: null, password: null };
      return startSession(state, user ?? addUser(state, identity), !user);
    }
    const user = findUserByEmail(state, body.email);
    if (user?.password !== body.password) {
      throw new RequestError('invalid_credentials');
    }
    return startSession(state, user);
  }),

  implementMemoryRoute(authRoutes.sendPhoneCode, ({ body }, state) => sendCode(state, body.phone)),
  implementMemoryRoute(authRoutes.sendEmailCode, ({ body }, state) => sendCode(state, body.email)),
  implementMemoryRoute(authRoutes.sendPasswordResetCode, ({ body }, state) =>
    findUserByEmail(state, body.email)?.isEmailVerified ? sendCode(state, body.email) : {},
  ),

  implementMemoryRoute(authRoutes.resetPassword, ({ body }, state) => {
    const user = findUserByEmail(state, body.email);
    if (!user?.isEmailVerified) {
      throw new RequestError('invalid_code');
    }
    consumeCode(state, body.email, body.code);
    replacePassword(state, user, body.newPassword);
    return startSession(state, user);
  }),

  implementMemoryRoute(authRoutes.refreshTokens, ({ body }, state) => {
    const claims = decodeToken(state, 'refresh', body.refreshToken);
    const session = getById(state.sessions, claims.sid, 'unauthenticated');
    if (claims.generation < session.generation - 1) {
      removeById(state.sessions, session.id);
      throw new RequestError('unauthenticated');
    }
    session.generation = claims.generation + 1;
    return issueTokens(state, session);
  }),

  implementMemoryRoute(authRoutes.reauthenticate, ({ caller, body }, state) => {
    if ('password' in body) {
      assertPassword(caller, body.password);
    } else {
      consumeCode(state, caller.phone, body.code);
    }
    return {};
  }),

  implementMemoryRoute(authRoutes.logOut, ({ body }, state) => {
    const { sid } = decodeToken(state, 'refresh', body.refreshToken);
    state.sessions = state.sessions.filter(session => session.id !== sid);
    return {};
  }),

  implementMemoryRoute(profileRoutes.confirmEmail, ({ caller, body }, state) => {
    consumeCode(state, body.email, body.code);
    return Object.assign(caller, { email: body.email, isEmailVerified: true });
  }),

  implementMemoryRoute(profileRoutes.changePassword, ({ caller, session, body }, state) => {
    assertPassword(caller, body.currentPassword);
    replacePassword(state, caller, body.newPassword);
    state.sessions.unshift(session);
    return {};
  }),
];
