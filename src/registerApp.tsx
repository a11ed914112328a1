// Connects the app to storage and the server, and registers it as the root component.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { DeviceServices } from '@/services/Services';
import { createServerGeocoder } from '@/store/createServerGeocoder';
import { createDevice, loadDevice } from '@/store/device';

import { App } from './App';

export function registerApp(apiUrl: string, deviceServices: DeviceServices): void {
  const device = createDevice({
    apiUrl,
    storage: AsyncStorage,
    fetchStream: fetch,
    createId: randomUUID,
  });
  const services = { ...deviceServices, geocoder: createServerGeocoder(device) };

  void preventAutoHideAsync();
  void loadDevice(device);
  registerRootComponent(() => <App device={device} services={services} />);
}
