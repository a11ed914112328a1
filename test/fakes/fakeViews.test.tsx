// Checks that the fake views follow the contracts that screen tests rely on.
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';

import type { MapViewHandle } from '@/services/MapView';

import { buildDatePickerProps, buildMapMarker, buildMapViewProps } from './buildViewProps';
import { confirmDatePicker, FakeDatePicker } from './FakeDatePicker';
import { FakeMapView, getMapState } from './FakeMapView';

describe('FakeDatePicker', () => {
  it('keeps the time when a day is confirmed', async () => {
    const props = buildDatePickerProps({ value: new Date(2027, 0, 8, 10, 30) });
    await render(<FakeDatePicker {...props} />);

    await confirmDatePicker(new Date(2027, 0, 15));

    expect(props.onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 15, 10, 30));
  });

  it('rejects a day that a real picker disables', async () => {
    await render(
      <FakeDatePicker {...buildDatePickerProps({ minimumDate: new Date(2027, 0, 8) })} />,
    );

    await expect(confirmDatePicker(new Date(2027, 0, 7))).rejects.toThrow(RangeError);
  });
});

describe('FakeMapView', () => {
  it('reports a marker press to the marker only', async () => {
    const marker = buildMapMarker({ accessibilityLabel: 'Marta' });
    const props = buildMapViewProps({ markers: [marker] });
    await render(<FakeMapView {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Marta' }));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(props.onPress).not.toHaveBeenCalled();
  });

  it('records and reports a camera move', async () => {
    const ref = createRef<MapViewHandle>();
    const props = buildMapViewProps({ ref });
    const region = { lat: 1, lng: 2, latDelta: 3, lngDelta: 4 };
    await render(<FakeMapView {...props} />);

    await act(() => ref.current?.moveCamera(region));

    expect(getMapState().cameraMoves).toEqual([region]);
    expect(props.onRegionChangeComplete).toHaveBeenLastCalledWith(region);
  });
});
