import { describe, expect, it } from 'vitest';
import { toFileUri } from '../../../app/src/data/native/fileUri';

describe('toFileUri', () => {
  it.each(['/data/cache/a.jpg', 'file:/data/cache/a.jpg', 'file:///data/cache/a.jpg'])(
    'converts %s to the file:/// form',
    pathOrUri => {
      expect(toFileUri(pathOrUri)).toBe('file:///data/cache/a.jpg');
    },
  );
});
