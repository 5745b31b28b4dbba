import { randomBytes } from 'node:crypto';
import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { setStaffRole } from '@gareichi/server/accounts/staffRole';
import { type Member, signUpMember } from '../server/memberClients';
import type { DevServer } from '../server/startDevServer';

const LOGIN_ROLES = ['member', 'trader', 'applicant', 'staff'] as const;

export interface TestLogin {
  role: (typeof LOGIN_ROLES)[number];
  email: string;
  password: string;
}

export interface SeedMember extends Member {
  addressId: string;
}

/** The test logins, and two more riders who trade with them. */
export type SeedMembers = Record<TestLogin['role'] | 'restorer' | 'tourer', SeedMember>;

async function createSeedMember(
  server: DevServer,
  mailbox: string,
  nickname: string,
): Promise<SeedMember> {
  const email = `${mailbox}@example.com`;
  const password = randomBytes(6).toString('hex');
  const member = await signUpMember(server, { email, password, nickname, language: 'ja' });

  await server.context.jobQueue.drainJobs();
  const code =
    /\d{6}/.exec(server.outbox.messages.findLast(({ to }) => to === email)?.text ?? '')?.[0] ?? '';
  await member.call(profileRoutes.confirmEmail, { body: { email, code } });

  const address = await member.call(addressRoutes.createAddress, {
    body: {
      name: '見本 太郎',
      postalCode: '1040061',
      prefecture: '東京都',
      line1: '中央区銀座1-2-3',
      phone: '09012345678',
    },
  });
  return { ...member, addressId: address.id };
}

export async function seedMembers(server: DevServer): Promise<SeedMembers> {
  const members = {
    member: await createSeedMember(server, 'member', '週末ガレージ'),
    trader: await createSeedMember(server, 'trader', 'みほんモータース'),
    applicant: await createSeedMember(server, 'applicant', 'みほん二輪部品'),
    staff: await createSeedMember(server, 'staff', 'ガレイチ事務局'),
    restorer: await createSeedMember(server, 'restorer', '空冷レストア中'),
    tourer: await createSeedMember(server, 'tourer', '林道ツーリング'),
  };
  await setStaffRole(server.context.db, members.staff.email, true);
  return members;
}

export function toTestLogins(members: SeedMembers): TestLogin[] {
  return LOGIN_ROLES.map(role => ({
    role,
    email: members[role].email,
    password: members[role].password,
  }));
}
