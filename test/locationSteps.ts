// Opens the Visit Editor and controls its location lookups in screen tests.
import { act } from '@testing-library/react-native';

import type { Visit } from '@/models/records';

import { buildVisit } from './factories';
import { getMapState } from './fakes/FakeMapView';
import { navigateTo, renderSignedInApp } from './renderApp';
import { setWindowSize } from './setWindowSize';

export const SAVED_COORDINATES = { lat: 51, lng: 1 };

export async function renderEditor(overrides: Partial<Visit> = {}) {
  setWindowSize();
  const visit = buildVisit({ address: '2 Market Street', ...SAVED_COORDINATES, ...overrides });
  const app = await renderSignedInApp({ visits: [visit] });
  await navigateTo('VisitEditor', { visitId: visit.id });
  return app;
}

export function getPinCoordinates() {
  return getMapState().markers[0]?.coordinates;
}

/** Defers `service.result`, and returns the function that resolves it. */
export function deferResult<Result>(service: { result: Result | Promise<Result> }) {
  const { result } = service;
  let resolveResult = () => {};
  service.result = new Promise<Result>((resolve) => {
    resolveResult = () => resolve(result);
  });
  return () => act(async () => resolveResult());
}
