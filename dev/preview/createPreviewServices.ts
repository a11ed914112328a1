// Builds the browser's stand-ins for the services of a phone.
import type { DeviceServices } from '@/services/Services';

import { createPreviewNotifier } from './createPreviewNotifier';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewFileSharer } from './previewFileSharer';
import { previewLocationProvider } from './previewLocationProvider';
import { PreviewMapView } from './PreviewMapView';
import { previewNetworkMonitor } from './previewNetworkMonitor';
import { loadSettingsFromQuery } from './previewSettings';

export function createPreviewServices(): DeviceServices {
  loadSettingsFromQuery();
  return {
    notifier: createPreviewNotifier(),
    locationProvider: previewLocationProvider,
    networkMonitor: previewNetworkMonitor,
    fileSharer: previewFileSharer,
    MapView: PreviewMapView,
    DatePicker: PreviewDatePicker,
  };
}
