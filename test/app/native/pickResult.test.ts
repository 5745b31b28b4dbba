import { describe, expect, it } from 'vitest';
import { toPickResult } from '../../../app/src/data/native/pickResult';

describe('toPickResult', () => {
  it('returns the picked photos in order', () => {
    const assets = [{ uri: 'file:///tmp/b.jpg' }, { uri: 'file:///tmp/a.heic' }];

    expect(toPickResult({ assets })).toEqual({ status: 'picked', photos: assets });
  });

  it('reports a dismissed picker as cancelled', () => {
    expect(toPickResult({ didCancel: true })).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['permission', 'denied'],
    ['camera_unavailable', 'unavailable'],
    ['others', 'unavailable'],
  ] as const)('maps errorCode %s to status %s', (errorCode, expectedStatus) => {
    expect(toPickResult({ errorCode })).toEqual({ status: expectedStatus });
  });
});
