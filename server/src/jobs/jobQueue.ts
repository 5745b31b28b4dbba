import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { ServerContext, ServerServices } from '../context';
import type { QueryRunner } from '../database/connection';
import type { Feature } from '../feature';

const BOSS_OPTIONS = {
  max: 3,
  useListenNotify: true,
  // Maintenance deletes the finished jobs, and by default runs only once a day.
  maintenanceIntervalSeconds: 600,
};

const JOB_QUEUE_OPTIONS = {
  notify: true,
  retryLimit: 20,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  // A job whose server died is retried after this many seconds without a heartbeat.
  heartbeatSeconds: 30,
};

const WORKER_OPTIONS = { burstWhenBatchFull: true, notifyPollingIntervalSeconds: 5 };

/** Work that follows a commit. It runs at least once, so `run` must tolerate a repeat. */
export interface JobDefinition<Payload extends object> {
  name: string;
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

/** Periodic work, such as comparing deadline columns with the clock. `run` must be idempotent. */
export interface ScheduledTask {
  name: string;
  cron: string;
  run: (context: ServerContext) => Promise<void>;
}

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly jobs: JobDefinition<never>[];
  private readonly scheduledTasks: ScheduledTask[];

  constructor({ databaseUrl, logger }: ServerServices, features: Feature[]) {
    this.jobs = features.flatMap(feature => feature.jobs ?? []);
    this.scheduledTasks = features.flatMap(feature => feature.scheduledTasks ?? []);
    this.boss = new PgBoss({ connectionString: databaseUrl, ...BOSS_OPTIONS });
    this.boss.on('error', err => logger.warn({ err }, 'Job queue error'));
  }

  async createQueues(): Promise<void> {
    await this.boss.start();
    for (const job of this.jobs) {
      // Payloads can hold email addresses and phone numbers, so finished jobs are kept for one hour only.
      await this.boss.createQueue(job.name, { ...JOB_QUEUE_OPTIONS, deleteAfterSeconds: 3600 });
    }
    for (const task of this.scheduledTasks) {
      await this.boss.createQueue(task.name, {
        ...JOB_QUEUE_OPTIONS,
        policy: 'exclusive',
        retryLimit: 0,
      });
      await this.boss.schedule(task.name, task.cron);
    }
  }

  async startWorkers(context: ServerContext): Promise<void> {
    for (const { name, run } of [...this.jobs, ...this.scheduledTasks]) {
      await this.boss.work<never>(name, WORKER_OPTIONS, async batch => {
        for (const job of batch) {
          await run(context, job.data).catch((err: unknown) => {
            context.logger.error({ err, job: name, jobId: job.id }, 'Job failed');
            // pg-boss stores all properties of the error, which can include query parameters.
            throw new Error(`Job ${job.id} failed. The server log has the cause.`);
          });
        }
      });
    }
  }

  /** Inserts the job through `tx`, so that it exists only if `tx` commits. */
  async enqueueJob<Payload extends object>(
    tx: QueryRunner,
    job: JobDefinition<Payload>,
    payload: Payload,
  ): Promise<void> {
    await this.boss.send(job.name, payload, { db: fromDrizzle(tx, sql) });
  }

  /** Like `enqueueJob`, with one query for any number of `payloads`. */
  async enqueueJobs<Payload extends object>(
    tx: QueryRunner,
    job: JobDefinition<Payload>,
    payloads: Payload[],
  ): Promise<void> {
    if (payloads.length > 0) {
      const rows = payloads.map(data => ({ data }));
      await this.boss.insert(job.name, rows, { db: fromDrizzle(tx, sql) });
    }
  }

  /** Resolves once no job is ready or running on this server. */
  async drainJobs(): Promise<void> {
    await this.boss.drain();
  }

  /** Runs every scheduled task now, then the jobs that are ready. */
  async runDueWork(context: ServerContext): Promise<void> {
    for (const task of this.scheduledTasks) {
      await task.run(context);
    }
    await this.drainJobs();
  }

  async stopWorkers(): Promise<void> {
    await this.boss.stop();
  }
}
