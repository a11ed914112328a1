// The unsaved pin of a location picker.
import { useState } from 'react';

import type { Coordinates } from '@/models/coordinates';

import { type LocationLookup, useLocationLookup } from './useLocationLookup';

export interface LocationDraft {
  coordinates: Coordinates | null;
  address: string;
  isDirty: boolean;
  lookup: LocationLookup;
  movePin: (coordinates: Coordinates) => void;
  /** Waits for a pending lookup first, and skips `onSubmit` if that lookup places no pin. */
  submitPin: (onSubmit: (coordinates: Coordinates | null) => unknown) => Promise<void>;
}

export function useLocationDraft(
  initialCoordinates: Coordinates | null,
  address: string,
): LocationDraft {
  const [newCoordinates, setNewCoordinates] = useState<Coordinates | null>(null);
  const lookup = useLocationLookup(address, setNewCoordinates);
  const coordinates = newCoordinates ?? initialCoordinates;

  return {
    coordinates,
    address: address.trim(),
    isDirty: newCoordinates !== null,
    lookup,
    movePin(target) {
      lookup.cancelLookup();
      setNewCoordinates(target);
    },
    async submitPin(onSubmit) {
      const result = await lookup.waitForResult();
      if (result === null) {
        await onSubmit(coordinates);
      } else if (result.status === 'found') {
        await onSubmit(result.coordinates);
      }
    },
  };
}
