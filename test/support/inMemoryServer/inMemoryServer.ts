import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RouteContract } from '@gareichi/core/api/routeContract';
import type { ReasonCode } from '@gareichi/core/errors/reasonCodes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { sendError, sortLiteralPathsFirst } from '@gareichi/server/http/createHttpApp';
import { toHonoPath } from '@gareichi/server/http/mountRoute';
import { parseRequest } from '@gareichi/server/http/requestParsing';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { type Context, Hono } from 'hono';
import { authHandlers } from './authHandlers';
import { listingHandlers } from './listingHandlers';
import { memberHandlers } from './memberHandlers';
import { getById, type MemoryRoute } from './memoryRoute';
import { applyAction, applyDueActions, orderHandlers } from './orderHandlers';
import { proceedsHandlers } from './proceedsHandlers';
import { searchHandlers } from './searchHandlers';
import { type MemorySession, MemoryState } from './state';
import { decodeToken } from './tokens';

const ROUTES = [
  ...authHandlers,
  ...memberHandlers,
  ...listingHandlers,
  ...searchHandlers,
  ...orderHandlers,
  ...proceedsHandlers,
];

/**
 * - A reason code answers with that error, such as 401 `unauthenticated` or 409 `just_sold`.
 * - `timeout` never answers.
 * - `offline` drops the connection before the handler runs, and `lost_reply` drops it afterwards.
 */
type Failure = ReasonCode | 'timeout' | 'offline' | 'lost_reply';

type HttpContext = Context<{ Bindings: HttpBindings }>;

/** The app's routes over HTTP on loopback, without a database. */
export class InMemoryServer {
  readonly state = new MemoryState();
  private readonly httpServer = createServer();
  private readonly calledRoutes: RouteContract[] = [];
  private readonly pendingFailures = new Map<RouteContract, Failure[]>();
  private readonly resultByIdempotencyKey = new Map<string, unknown>();

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async startListening(): Promise<this> {
    const app = new Hono<{ Bindings: HttpBindings }>();
    for (const route of sortLiteralPathsFirst(ROUTES)) {
      app.on(route.contract.method, toHonoPath(route.contract), c => this.handleRequest(c, route));
    }
    app.notFound(c => sendError(c, new RequestError('not_found')));
    app.onError((error, c) =>
      error instanceof RequestError
        ? sendError(c, error)
        : c.json({ code: 'internal_error', message: error.stack }, 500),
    );

    const listener = getRequestListener(app.fetch);
    this.httpServer.on('request', (request, response) => void listener(request, response));
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  close(): void {
    this.httpServer.close().closeAllConnections();
  }

  /** Makes the next `callCount` calls of `contract` fail. */
  failNextCalls(contract: RouteContract, failure: Failure, callCount = 1): void {
    this.pendingFailures.set(contract, Array<Failure>(callCount).fill(failure));
  }

  countCalls(contract: RouteContract): number {
    return this.calledRoutes.filter(route => route === contract).length;
  }

  moveClock(instant: Date | string): void {
    this.state.now = new Date(instant);
    applyDueActions(this.state);
  }

  readCode(destination: string): string {
    const code = this.state.codeByDestination.get(destination);
    if (code === undefined) {
      throw new Error(`No code was sent to destination ${destination}`);
    }
    return code;
  }

  confirmPayment(orderId: string): void {
    applyAction(this.state, getById(this.state.orders, orderId), 'system', 'confirm_payment');
  }

  private async handleRequest(c: HttpContext, route: MemoryRoute): Promise<Response> {
    this.calledRoutes.push(route.contract);
    const failure = this.pendingFailures.get(route.contract)?.shift();
    const { socket } = c.env.incoming;
    switch (failure) {
      case undefined:
        return c.json(await this.runHandler(c, route), route.contract.status ?? 200);
      case 'timeout':
        await once(socket, 'close');
        break;
      case 'lost_reply':
        await this.runHandler(c, route);
        break;
      case 'offline':
        break;
      default:
        throw new RequestError(failure);
    }
    socket.destroy();
    return c.body(null);
  }

  private async runHandler(c: HttpContext, { contract, handle }: MemoryRoute): Promise<unknown> {
    const session = this.authorizeSession(contract, c.req.header('Authorization'));
    const request = { ...(await parseRequest(c, contract)), session, caller: session?.user };
    const key = request.idempotencyKey;
    if (key !== undefined && this.resultByIdempotencyKey.has(key)) {
      return this.resultByIdempotencyKey.get(key);
    }

    const result = contract.response.parse(handle(request, this.state));
    if (key !== undefined) {
      this.resultByIdempotencyKey.set(key, result);
    }
    return result;
  }

  private authorizeSession(
    { access }: RouteContract,
    authorization = '',
  ): MemorySession | undefined {
    if (access === 'public' || (access === 'guest_or_member' && authorization === '')) {
      return undefined;
    }
    const { sid } = decodeToken(this.state, 'access', authorization.replace('Bearer ', ''));
    const session = getById(this.state.sessions, sid, 'unauthenticated');
    if (access === 'active_member' && session.user.suspended) {
      throw new RequestError('account_suspended');
    }
    return session;
  }
}
