import { describe, expect, it } from 'vitest';
import { isNavigationAllowed } from '../../../app/src/presentation/native/webUrls';

describe('isNavigationAllowed', () => {
  it.each(['https://example.com/pay', 'HTTP://example.com', 'about:blank', 'about:srcdoc'])(
    'allows %s',
    url => {
      expect(isNavigationAllowed(url)).toBe(true);
    },
  );

  it.each([
    'file:///data/a.jpg',
    'javascript:void(0)//https://',
    'intent://scan',
    'gareichi://sell',
    '',
  ])('refuses "%s"', url => {
    expect(isNavigationAllowed(url)).toBe(false);
  });
});
