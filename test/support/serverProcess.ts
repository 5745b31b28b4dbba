import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { waitUntil } from './waitUntil';

const logEntrySchema = z.looseObject({ level: z.string(), msg: z.string() });
const listeningEntrySchema = z.object({ address: z.object({ port: z.number() }) });

type LogEntry = z.output<typeof logEntrySchema>;

export interface ProcessOptions {
  command: [string, ...string[]];
  /** The child inherits only PATH, so the caller's own settings never reach it. */
  environment: Record<string, string>;
  workingDirectory?: string;
}

/** A child process and its output. */
export class ServerProcess {
  readonly stdoutLines: string[] = [];
  readonly stderrLines: string[] = [];
  /** Resolves to `null` if a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  readonly child: ChildProcessWithoutNullStreams;
  hasExited = false;

  constructor({ command, environment, workingDirectory }: ProcessOptions) {
    const [executable, ...commandArguments] = command;
    this.child = spawn(executable, commandArguments, {
      cwd: workingDirectory,
      env: { PATH: process.env.PATH, ...environment },
    });
    createInterface(this.child.stdout).on('line', line => this.stdoutLines.push(line));
    createInterface(this.child.stderr).on('line', line => this.stderrLines.push(line));
    this.exitCode = new Promise(resolve =>
      this.child.on('close', exitCode => {
        this.hasExited = true;
        resolve(exitCode);
      }),
    );
  }

  readLogEntries(): LogEntry[] {
    return this.stdoutLines.map(line => logEntrySchema.parse(JSON.parse(line)));
  }

  waitForLogEntry(message: string): Promise<LogEntry> {
    return waitUntil(`the server logs "${message}"`, () => {
      const entry = this.readLogEntries().find(({ msg }) => msg === message);
      if (!entry && this.hasExited) {
        throw new Error(`The server exited before "${message}": ${this.stderrLines.join('\n')}`);
      }
      return entry;
    });
  }

  /** Resolves to the server's origin. */
  async waitUntilListening(): Promise<string> {
    const entry = listeningEntrySchema.parse(await this.waitForLogEntry('Server is listening'));
    return `http://127.0.0.1:${entry.address.port}`;
  }

  /** Sends `signal` and resolves to the exit code. */
  terminate(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
