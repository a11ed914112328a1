// The region in which the location picker opens.
import { useShallow } from 'zustand/react/shallow';

import type { Coordinates, MapRegion } from '@/models/coordinates';
import { getPickerRegion } from '@/models/mapRegions';

import { useSessionState } from './useSession';

export function usePickerRegion(coordinates: Coordinates | null): MapRegion {
  return useSessionState(useShallow((state) => getPickerRegion(coordinates, state.summaries)));
}
