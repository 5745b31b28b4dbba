import { expect, test } from 'vitest';
import { runFaultBenchmark } from '../../../bench/faults/runFaultBenchmark';

const result = await runFaultBenchmark({
  tradeCount: 16,
  concurrency: 8,
  seed: 1,
  waitsForMail: false,
});

test.each(Object.entries(result.faultCounts))('the run injects %s', (_fault, count) => {
  expect(count).toBeGreaterThan(0);
});

test('the faults interrupt requests', () => {
  expect(result.retryCount).toBeGreaterThan(0);
});

test.each(Object.entries(result.violations))('afterwards %s is 0', (_invariant, value) => {
  expect(value).toBe(0);
});
