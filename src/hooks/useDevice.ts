// Gives components the device, signed in or not.
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Device, DeviceState } from '@/store/device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) {
    throw new Error('useDevice was called outside DeviceContext.');
  }
  return device;
}

export function useDeviceState<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useDevice().store, selector);
}
