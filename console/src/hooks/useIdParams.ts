import { useParams } from 'react-router';

/** Returns the `:id` in the page's path, as the `params` of a route. */
export function useIdParams(): { id: string } {
  const { id } = useParams();
  if (id === undefined) {
    throw new Error('useIdParams requires a page whose path has an :id segment');
  }
  return { id };
}
