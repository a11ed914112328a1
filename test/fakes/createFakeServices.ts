// Builds a fresh set of fake services for one test.
import type { Services } from '@/services/Services';

import { FakeDatePicker } from './FakeDatePicker';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeGeocoder } from './FakeGeocoder';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeMapView } from './FakeMapView';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    notifier: new FakeNotifier(),
    geocoder: new FakeGeocoder(),
    locationProvider: new FakeLocationProvider(),
    networkMonitor: new FakeNetworkMonitor(),
    fileSharer: new FakeFileSharer(),
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
  } satisfies Services;
}
