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
  | { status: 'matched'; displayName: string }
  | { status: 'failed'; errorCode: LookupErrorCode };

export interface LocationLookup {
  state: LookupState;
  locateDevice: () => Promise<void>;
  findAddress: () => Promise<void>;
  selectMatch: (match: GeocodeMatch) => void;
  /** Discards the pending reply and the last result. Call it when the user edits the pin. */
  cancelLookup: () => void;
}

export function useLocationLookup(
  typedAddress: string,
  onFound: (coordinates: Coordinates) => void,
): LocationLookup {
  const { geocoder, locationProvider } = useServices();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const pendingRequestRef = useRef<Promise<unknown> | null>(null);
  const address = typedAddress.trim();

  /** Resolves to null if `request` was cancelled or replaced before its reply. */
  async function awaitLatest<Result>(request: Promise<Result>): Promise<Result | null> {
    pendingRequestRef.current = request;
    const result = await request;
    return pendingRequestRef.current === request ? result : null;
  }

  function cancelLookup(): void {
    pendingRequestRef.current = null;
    setState({ status: 'idle' });
  }

  function selectMatch({ lat, lng, displayName }: GeocodeMatch): void {
    setState({ status: 'matched', displayName });
    onFound({ lat, lng });
  }

  async function locateDevice(): Promise<void> {
    setState({ status: 'locating' });
    const result = await awaitLatest(locationProvider.getCurrentLocation());
    if (result?.status === 'found') {
      setState({ status: 'idle' });
      onFound(result.coordinates);
    } else if (result) {
      setState({ status: 'failed', errorCode: result.status });
    }
  }

  function applyGeocodeResult({ status, results }: GeocodeResult): void {
    if (status !== 'found') {
      setState({ status: 'failed', errorCode: status });
    } else if (results[0] && results.length === 1) {
      selectMatch(results[0]);
    } else {
      setState({ status: 'ambiguous', matches: results });
    }
  }

  async function findAddress(): Promise<void> {
    if (!zGeocodeRequest.safeParse({ address }).success) {
      cancelLookup();
      setState({ status: 'failed', errorCode: address === '' ? 'empty_address' : 'long_address' });
      return;
    }
    setState({ status: 'geocoding' });
    const result = await awaitLatest(geocoder.findAddress(address));
    if (result) {
      applyGeocodeResult(result);
    }
  }

  // A reply or message about an address is obsolete once that address is edited.
  const cancelAddressLookup = useEffectEvent(() => {
    if (state.status !== 'idle' && state.status !== 'locating') {
      cancelLookup();
    }
  });
  useEffect(() => () => cancelAddressLookup(), [address]);

  return { state, locateDevice, findAddress, selectMatch, cancelLookup };
}
