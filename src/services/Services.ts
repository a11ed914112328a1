// The platform services that an entry point injects into the app.
import type { ComponentType } from 'react';

import type { DatePickerProps } from './DatePicker';
import type { FileSharer } from './FileSharer';
import type { Geocoder } from './Geocoder';
import type { LocationProvider } from './LocationProvider';
import type { MapViewProps } from './MapView';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';

/** The services that the device provides without the API client. */
export interface DeviceServices {
  notifier: Notifier;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  fileSharer: FileSharer;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface Services extends DeviceServices {
  geocoder: Geocoder;
}
