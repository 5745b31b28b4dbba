import { expect, test } from 'vitest';
import { evaluateNames, evaluateQueries, QUERY_SETS } from '../../../bench/search/evaluateAccuracy';

test.each(['category', 'model'] as const)(
  'the suggested %s is right for 90 percent of the labelled names and wrong for at most 2',
  field => {
    const evaluation = evaluateNames();

    expect(evaluation[field].right / evaluation.nameCount).toBeGreaterThanOrEqual(0.9);
    expect(evaluation[field].wrong / evaluation.nameCount).toBeLessThanOrEqual(0.02);
  },
);

test.each(QUERY_SETS)(
  'recall and precision on the %s query set are at least 95 percent',
  async querySet => {
    const { recall, precision } = await evaluateQueries(querySet);

    expect(recall).toBeGreaterThanOrEqual(0.95);
    expect(precision).toBeGreaterThanOrEqual(0.95);
  },
);
