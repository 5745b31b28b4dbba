import { expect, test } from 'vitest';
import { buildGridRows } from '../../../app/src/presentation/components/listing/gridRows';

function describeRows(itemIds: string, insertInterval?: number): (string | number)[] {
  const items = Array.from(itemIds, id => ({ id }));
  return buildGridRows(items, insertInterval).map(row =>
    row.type === 'items' ? row.items.map(item => item.id).join('') : row.insertIndex,
  );
}

test('an odd item count leaves the last row half filled', () => {
  expect(describeRows('abc')).toEqual(['ab', 'c']);
});

test('a row is inserted after every full interval', () => {
  expect(describeRows('abcdefghi', 4)).toEqual(['ab', 'cd', 0, 'ef', 'gh', 1, 'i']);
});
