import { getDictionaryIndex } from '@gareichi/server/search/dictionary/currentDictionary';
import { expect, test } from 'vitest';
import { evaluateNames, evaluateQueries } from '../../../bench/search/evaluateAccuracy';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();

test.each(['category', 'model'] as const)(
  'the suggested %s is right for 90 percent of the labelled names and wrong for at most 2',
  async field => {
    const evaluation = evaluateNames(await getDictionaryIndex(server.context.db));

    expect(evaluation[field].right / evaluation.nameCount).toBeGreaterThanOrEqual(0.9);
    expect(evaluation[field].wrong / evaluation.nameCount).toBeLessThanOrEqual(0.02);
  },
);

test('recall and precision on the labelled queries are at least 95 percent', async () => {
  const { recall, precision } = await evaluateQueries(server);

  expect(recall).toBeGreaterThanOrEqual(0.95);
  expect(precision).toBeGreaterThanOrEqual(0.95);
});
