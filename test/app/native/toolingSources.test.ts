import { describe, expect, it } from 'vitest';
import { findToolingSources } from '../../../app/scripts/toolingSources';

const ENTRY_SOURCE = '/app/index.js';

describe('findToolingSources', () => {
  it.each(['/dev/phone/main.ts', '/test/support/members.ts', '/bench/main.ts'])(
    'finds %s',
    source => {
      expect(findToolingSources([ENTRY_SOURCE, source])).toEqual([source]);
    },
  );

  it("ignores a library's own dev directory", () => {
    expect(findToolingSources([ENTRY_SOURCE, '/node_modules/library/dev/index.js'])).toEqual([]);
  });

  it('throws when the paths are not relative to the repository', () => {
    expect(() => findToolingSources(['index.js', '../dev/phone/main.ts'])).toThrow(ENTRY_SOURCE);
  });
});
