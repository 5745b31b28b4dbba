import { randomBytes } from 'node:crypto';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { setStaffRole } from '@gareichi/server/accounts/staffRole';
import { createAddress } from '../../test/support/addresses';
import { readLatestCode } from '../../test/support/oneTimeCodes';
import { type Member, signUpMember } from '../server/memberClients';
import type { DevServer } from '../server/startDevServer';

const LOGIN_ROLES = ['member', 'trader', 'applicant', 'staff'] as const;

export interface TestLogin {
  role: (typeof LOGIN_ROLES)[number];
  email: string;
  password: string;
}

/** The test logins, and two more riders who trade with them. */
export type SeedMembers = Record<TestLogin['role'] | 'restorer' | 'tourer', Member>;

async function createSeedMember(
  server: DevServer,
  mailbox: string,
  nickname: string,
): Promise<Member> {
  const email = `${mailbox}@example.com`;
  const password = randomBytes(6).toString('hex');
  const member = await signUpMember(server, { email, password, nickname, language: 'ja' });

  const code = await readLatestCode(server, email);
  await member.call(profileRoutes.confirmEmail, { body: { email, code } });
  await createAddress(member);
  return member;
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
