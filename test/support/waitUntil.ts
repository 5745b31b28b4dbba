import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `readValue` until it is truthy. For code that also runs outside a test runner. */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Value | Promise<Value>,
  timeoutMs = 120_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
