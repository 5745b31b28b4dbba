import { useAppSelector } from '../redux/hooks';
import { selectUserId } from '../redux/sessionSlice';

/** The signed-in member's id, known offline too, or `null` for a guest. */
export function useUserId(): string | null {
  return useAppSelector(selectUserId);
}
