// A mock of react-native-maps that exposes the props and commands it receives.
import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const mapCommands = { animateToRegion: jest.fn(), setCamera: jest.fn() };
export const markerCommands = { redraw: jest.fn() };

export default function MapView({ ref, ...props }: { ref: Ref<typeof mapCommands> }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="native-map" {...props} />;
}

export function Marker({ ref, ...props }: { ref: Ref<typeof markerCommands> }) {
  useImperativeHandle(ref, () => markerCommands);
  return <View testID="native-marker" {...props} />;
}
