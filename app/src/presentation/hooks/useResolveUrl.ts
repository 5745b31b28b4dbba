import { useServices } from './useServices';

/** Returns a function that prefixes a path such as `/media/1.jpg` with the API's origin. */
export function useResolveUrl(): (urlOrPath: string) => string {
  const { apiUrl } = useServices();
  return urlOrPath => (urlOrPath.startsWith('/') ? apiUrl + urlOrPath : urlOrPath);
}
