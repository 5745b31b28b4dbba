import { randomUUID } from 'node:crypto';
import { ALL_ROUTES } from '@gareichi/core/api/allRoutes';
import type { AccessRule } from '@gareichi/core/api/routeContract';
import { getRouteKey } from '@gareichi/core/client/routeQueries';
import { errorBodySchema } from '@gareichi/core/errors/requestError';
import { FEATURES } from '@gareichi/server/features';
import { createHttpApp } from '@gareichi/server/http/createHttpApp';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createMember, type Member } from '../support/members';
import { startSuiteServer } from '../support/startSuiteServer';

const server = await startSuiteServer();

type Role = 'guest' | 'member' | 'applicant' | 'trader' | 'staff' | 'suspended';

async function createCallers(): Promise<Record<Role, Member | null>> {
  return {
    guest: null,
    member: await createMember(server),
    applicant: await createMember(server, { traderStatus: 'pending' }),
    trader: await createMember(server, { traderStatus: 'approved' }),
    staff: await createMember(server, { isStaff: true }),
    suspended: await createMember(server, {
      isStaff: true,
      traderStatus: 'approved',
      suspended: true,
    }),
  };
}

const sharedCallers = await createCallers();

const ALLOWED_ROLES: Record<AccessRule, Role[]> = {
  public: ['guest', 'member', 'applicant', 'trader', 'staff', 'suspended'],
  guest_or_member: ['guest', 'member', 'applicant', 'trader', 'staff', 'suspended'],
  member: ['member', 'applicant', 'trader', 'staff', 'suspended'],
  active_member: ['member', 'applicant', 'trader', 'staff'],
  trader: ['trader'],
  staff: ['staff'],
};
const ACCESS_REFUSAL_CODES = [
  'unauthenticated',
  'forbidden',
  'account_suspended',
  'trader_not_approved',
];

/** Handlers that have no JSON contract. Each is public, or checks a signature itself. */
const HANDLERS_WITHOUT_CONTRACT = [
  'GET /health',
  'GET /items/{id}',
  'GET /media/{id}/full.jpg',
  'GET /media/{id}/thumbnail.jpg',
  'GET /openapi.json',
  'GET /payments/return',
  'GET /ready',
  'GET /shops/{id}',
  'POST /payments/webhook',
];

const openApiDocumentSchema = z.object({
  paths: z.record(
    z.string(),
    z.record(z.string(), z.object({ 'x-access': z.string().optional() })),
  ),
});
const openApiResponse = await server.app.request('/openapi.json');
const { paths } = openApiDocumentSchema.parse(await openApiResponse.json());
const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
  })),
);

/** Sends no body, so a caller who passes the access check is usually refused for the input. */
async function isCallAdmitted(
  method: string,
  path: string,
  accessToken?: string,
): Promise<boolean> {
  const response = await server.app.request(path.replace(/\{\w+\}/g, randomUUID()), {
    method,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  expect(response.status).not.toBe(500);
  return (
    response.ok || !ACCESS_REFUSAL_CODES.includes(errorBodySchema.parse(await response.json()).code)
  );
}

test.each(operations)(
  '$method $path admits exactly the roles of $access',
  async ({ method, path, access }) => {
    const deletesCaller = method === 'DELETE' && path === '/me';
    const callers = deletesCaller ? await createCallers() : sharedCallers;
    const admittedRoles = [];
    for (const [role, caller] of Object.entries(callers)) {
      if (await isCallAdmitted(method, path, caller?.tokens.accessToken)) {
        admittedRoles.push(role);
      }
    }
    expect(ALLOWED_ROLES).toHaveProperty([String(access)], admittedRoles);
  },
);

test('the routes under /staff/ are exactly those for staff', () => {
  expect(
    operations.filter(({ path, access }) => path.startsWith('/staff/') !== (access === 'staff')),
  ).toEqual([]);
});

test('the implemented contracts are those in ALL_ROUTES', () => {
  const implementedContracts = FEATURES.flatMap(feature =>
    feature.routes.map(route => route.contract),
  );
  expect(implementedContracts.map(getRouteKey).sort()).toEqual(ALL_ROUTES.map(getRouteKey).sort());
});

test('the production server mounts no other handlers than the listed ones', () => {
  const documentedKeys = operations.map(({ method, path }) => `${method} ${path}`);
  const undocumentedKeys = createHttpApp(server.context, FEATURES)
    .routes.filter(({ method, path }) => !(method === 'ALL' && path.endsWith('*')))
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`)
    .filter(key => !documentedKeys.includes(key));
  expect(new Set(undocumentedKeys)).toEqual(new Set(HANDLERS_WITHOUT_CONTRACT));
});
