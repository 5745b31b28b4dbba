import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { z } from 'zod';

// The job queue reports plain objects as well as errors.
const errorFieldsSchema = z.object({
  name: z.string().optional(),
  message: z.string(),
  code: z.string().optional().catch(undefined),
  stack: z.string().optional(),
  cause: z.unknown().optional(),
});

/** A stack starts with the message, which this removes. */
function getStackFrames({ stack = '', message }: Error): string {
  return stack.slice(stack.indexOf(message) + message.length);
}

/** Omits query parameters and the values that PostgreSQL quotes, which can be personal data. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query, stack: getStackFrames(error) };
  }
  if (error instanceof DatabaseError) {
    const { code, table, column, constraint } = error;
    const message = error.message.replace(/".*"/s, '"[redacted]"');
    return { name: 'DatabaseError', message, code, table, column, constraint };
  }
  const fields = errorFieldsSchema.safeParse(error).data;
  return fields
    ? { ...fields, cause: fields.cause && serializeError(fields.cause) }
    : { message: String(error) };
}

/** Writes one JSON object a line, to standard output by default. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
