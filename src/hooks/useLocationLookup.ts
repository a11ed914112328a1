// Finds a pin's coordinates from GPS or an address. Only the user's latest action can move the pin.
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { zGeocodeRequest } from '@/lib/api/generated/zod.gen';
import type { Coordinates } from '@/models/coordinates';
import type { GeocodeMatch, GeocodeResult } from '@/services/Geocoder';
import type { LocationResult } from '@/services/LocationProvider';
import { useServices } from '@/services/ServicesContext';

export type LookupErrorCode =
  | Exclude<LocationResult['status'] | GeocodeResult['status'], 'found'>
  | 'empty_address'
  | 'long_address';

type LookupState =
  | { status: 'idle' | 'locating' | 'geocoding' }
  | { status: 'ambiguous'; matches: GeocodeMatch[] }
  | { status: 'found'; coordinates: Coordinates; displayName?: string }
  | { status: 'failed'; errorCode: LookupErrorCode };

export interface LocationLookup {
  state: LookupState;
  locateDevice: () => Promise<void>;
  findAddress: () => Promise<void>;
  selectMatch: (match: GeocodeMatch) => void;
  /** Discards the pending reply and the last result. Call it when the user edits the pin. */
  cancelLookup: () => void;
  /** Resolves to the state in which the pending lookup ends, or to null if none is pending. */
  waitForResult: () => Promise<LookupState | null>;
}

function convertMatch({ lat, lng, displayName }: GeocodeMatch): LookupState {
  return { status: 'found', coordinates: { lat, lng }, displayName };
}

function convertLocationResult(result: LocationResult): LookupState {
  return result.status === 'found' ? result : { status: 'failed', errorCode: result.status };
}

function convertGeocodeResult({ status, results }: GeocodeResult): LookupState {
  if (status !== 'found') {
    return { status: 'failed', errorCode: status };
  }
  return results[0] && results.length === 1
    ? convertMatch(results[0])
    : { status: 'ambiguous', matches: results };
}

export function useLocationLookup(
  typedAddress: string,
  onFound: (coordinates: Coordinates) => void,
): LocationLookup {
  const { geocoder, locationProvider } = useServices();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const pendingLookupRef = useRef<{ onEnd?: (result: LookupState) => void }>(null);
  const address = typedAddress.trim();

  function endLookup(result: LookupState): void {
    setState(result);
    if (result.status === 'found') {
      onFound(result.coordinates);
    }
    pendingLookupRef.current?.onEnd?.(result);
    pendingLookupRef.current = null;
  }

  /** Ignores the result if the lookup has been cancelled or replaced by then. */
  async function trackLookup(request: Promise<LookupState>): Promise<void> {
    const lookup = { onEnd: pendingLookupRef.current?.onEnd };
    pendingLookupRef.current = lookup;
    const result = await request;
    if (pendingLookupRef.current === lookup) {
      endLookup(result);
    }
  }

  async function locateDevice(): Promise<void> {
    setState({ status: 'locating' });
    await trackLookup(locationProvider.getCurrentLocation().then(convertLocationResult));
  }

  async function findAddress(): Promise<void> {
    if (!zGeocodeRequest.safeParse({ address }).success) {
      endLookup({ status: 'failed', errorCode: address === '' ? 'empty_address' : 'long_address' });
      return;
    }
    setState({ status: 'geocoding' });
    await trackLookup(geocoder.findAddress(address).then(convertGeocodeResult));
  }

  async function waitForResult(): Promise<LookupState | null> {
    const lookup = pendingLookupRef.current;
    if (!lookup) {
      return null;
    }
    return new Promise((resolve) => {
      lookup.onEnd = resolve;
    });
  }

  // A reply or message about an address is obsolete once that address is edited.
  const cancelAddressLookup = useEffectEvent(() => {
    if (state.status !== 'idle' && state.status !== 'locating') {
      endLookup({ status: 'idle' });
    }
  });
  useEffect(() => () => cancelAddressLookup(), [address]);

  // A save that is waiting for the result must not resume after its editor was discarded.
  useEffect(
    () => () => {
      pendingLookupRef.current = null;
    },
    [],
  );

  return {
    state,
    locateDevice,
    findAddress,
    selectMatch: (match) => endLookup(convertMatch(match)),
    cancelLookup: () => endLookup({ status: 'idle' }),
    waitForResult,
  };
}
