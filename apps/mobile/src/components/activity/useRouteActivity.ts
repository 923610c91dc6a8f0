import { useLocalSearchParams } from 'expo-router';
import type { Activity } from '@bikeskilog/core/api';
import { useAppSelector } from '../../hooks/useAccount';
import { selectActivity } from '../../store/selectors';

/** The activity named by the route's `id` parameter, or the one that it was merged into. */
export function useRouteActivity(): Activity | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAppSelector((state) => selectActivity(state, id));
}
