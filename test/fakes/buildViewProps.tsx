// Default props for tests of the DatePicker and MapView implementations.
import { Text } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';
import type { MapMarker, MapViewProps } from '@/services/MapView';

export function buildDatePickerProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  return {
    mode: 'date',
    value: new Date(2027, 0, 8, 10, 30),
    colorScheme: 'light',
    is24Hour: false,
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

export function buildMapMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    id: 'visit-1',
    coordinates: { lat: 51, lng: 1 },
    accessibilityLabel: 'Marta Okafor',
    content: <Text>Pin</Text>,
    appearanceKey: 'green',
    anchor: { x: 0.5, y: 1 },
    onPress: jest.fn(),
    ...overrides,
  };
}

export function buildMapViewProps(overrides: Partial<MapViewProps> = {}): MapViewProps {
  return {
    initialRegion: { lat: 51, lng: 1, latDelta: 0.02, lngDelta: 0.04 },
    markers: [],
    colorScheme: 'light',
    onRegionChangeComplete: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
}
