// Card authentication (3-D Secure) pages create inline frames with these addresses.
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export function isHttpUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

export function isNavigationAllowed(url: string): boolean {
  return isHttpUrl(url) || EMPTY_FRAME_URLS.includes(url);
}
