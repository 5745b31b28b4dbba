import type { Hono } from 'hono';
import type { ServerContext } from './context';
import type { RouteImplementation } from './http/implementRoute';
import type { JobDefinition, ScheduledTask } from './jobs/jobQueue';

/** What one directory under `src/` contributes to the server. */
export interface Feature {
  routes: RouteImplementation[];
  jobs?: JobDefinition<never>[];
  scheduledTasks?: ScheduledTask[];
  /** Registers handlers that have no JSON contract: files, HTML pages and webhooks. */
  mountHandlers?: (app: Hono, context: ServerContext) => void;
  /** Runs after the migrations at every start, on one server at a time. */
  initialize?: (context: ServerContext) => Promise<void>;
}
