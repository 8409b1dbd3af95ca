import { selectHasPro } from '../store/session/selectors';
import { useAppSelector } from './useAppStore';
import { useTimeContext } from './useTimeContext';

/** True if the user has Pro, or the owner of `propertyId` does. */
export function useHasPro(propertyId: string | null): boolean {
  const { now } = useTimeContext();
  return useAppSelector((state) => selectHasPro(state, propertyId, now.at));
}
