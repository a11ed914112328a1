// Builds the services of a phone.
import { Platform } from 'react-native';

import type { DeviceServices } from '../Services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeFileSharer } from './createNativeFileSharer';
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';
import { createNativeNotifier } from './createNativeNotifier';
import { IosDatePicker } from './IosDatePicker';
import { nativeLocationProvider } from './nativeLocationProvider';
import { NativeMapView } from './NativeMapView';

export function createNativeServices(apiUrl: string): DeviceServices {
  return {
    notifier: createNativeNotifier(),
    locationProvider: nativeLocationProvider,
    networkMonitor: createNativeNetworkMonitor(apiUrl),
    fileSharer: createNativeFileSharer(),
    MapView: NativeMapView,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
