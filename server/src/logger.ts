import { DrizzleQueryError } from 'drizzle-orm';
import { type LevelWithSilent, type Logger, pino } from 'pino';

/** Omits query parameters and driver details, which can contain personal data. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...serializeError(error.cause) };
  }
  if (error instanceof Error) {
    return { name: error.name, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
