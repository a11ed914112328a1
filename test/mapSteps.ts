// Opens and operates the Map tab in screen tests.
import { fireEvent, screen } from '@testing-library/react-native';

import type { ServerData } from './factories';
import { getMapState } from './fakes/FakeMapView';
import { renderSignedInApp } from './renderApp';
import { setWindowSize } from './setWindowSize';
import { pressTab } from './userActions';

export async function renderMap(data: ServerData = {}) {
  setWindowSize();
  const app = await renderSignedInApp(data);
  await pressTab('Map');
  return app;
}

export function searchVisits(query: string) {
  return fireEvent.changeText(screen.getByRole('searchbox'), query);
}

export function getMarkerNames() {
  return getMapState()
    .markers.map((marker) => marker.accessibilityLabel)
    .sort();
}
