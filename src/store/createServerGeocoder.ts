// The Geocoder that asks our own server, as the signed-in user.
import { ApiError, createApiClient } from '@/lib/api/client';
import { geocodeAddress } from '@/lib/api/generated/sdk.gen';
import type { Geocoder } from '@/services/Geocoder';

import type { Device } from './device';

export function createServerGeocoder(device: Device): Geocoder {
  return {
    async findAddress(address) {
      const client = device.store.getState().session?.client ?? createApiClient(device);
      try {
        const { data } = await geocodeAddress({ client, body: { address } });
        return data;
      } catch (error) {
        const isOffline = error instanceof ApiError && error.code === 'unreachable';
        return { status: isOffline ? 'offline' : 'unavailable', results: [] };
      }
    },
  };
}
